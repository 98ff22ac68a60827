import { zodResolver } from '@hookform/resolvers/zod';
import {
  FUTURE_DATE_MESSAGE,
  isFutureDate,
  visitSchema,
  type Visit,
} from '@restaurant-list/core/visit';
import { randomUUID } from 'expo-crypto';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSyncEngine } from '../../data/account-provider';
import { getDeviceTimeZone } from '../../data/time-zone';
import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/form-sheet';
import { FormTextField } from '../../ui/form-text-field';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { showSuccessToast } from '../../ui/toast';
import { getToday } from './calendar-date';
import { DatePicker } from './date-picker';
import { RatingInput } from './rating-stars';

const formSchema = visitSchema.pick({ rating: true, comment: true }).extend({
  date: visitSchema.shape.date.refine(
    (date) => !isFutureDate(date, new Date(), getDeviceTimeZone()),
    FUTURE_DATE_MESSAGE,
  ),
});

interface VisitSheetProps {
  providerPlaceId: string;
  /** The visit to edit. Without one, the sheet logs a new visit. */
  visit?: Visit;
  onClose: () => void;
}

export function VisitSheet({ providerPlaceId, visit, onClose }: VisitSheetProps) {
  const { submitEdit } = useSyncEngine();
  const today = getToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: visit ?? { date: today, rating: 0, comment: '' },
  });
  const { dirtyFields, errors } = formState;
  const { field: ratingField } = useController({ control, name: 'rating' });
  const { field: dateField } = useController({ control, name: 'date' });

  const saveVisit = handleSubmit(({ date, rating, comment }) => {
    const timeZone = getDeviceTimeZone();
    if (visit) {
      // Sending only the changed fields preserves another device's edits to the rest.
      const changes = {
        ...(dirtyFields.date && { date }),
        ...(dirtyFields.rating && { rating }),
        ...(dirtyFields.comment && { comment }),
      };
      submitEdit({ type: 'visit.update', visitId: visit.id, changes, timeZone });
    } else {
      const newVisit = { id: randomUUID(), providerPlaceId, date, rating, comment };
      submitEdit({ type: 'visit.log', visit: newVisit, timeZone });
    }
    onClose();
    showSuccessToast('Visit saved');
  });

  function deleteVisit(visitId: string) {
    submitEdit({ type: 'visit.delete', visitId });
    onClose();
  }

  return (
    <FormSheet
      title={visit ? 'Edit visit' : 'How was it?'}
      hasUnsavedText={dirtyFields.comment}
      onClose={onClose}
    >
      <View>
        <RatingInput rating={ratingField.value} onChange={ratingField.onChange} />
        <FieldError message={errors.rating?.message} align="center" />
      </View>
      <View style={styles.dateField}>
        <View style={styles.dateRow}>
          <Text variant="label" color="secondaryText">
            Date
          </Text>
          <DatePicker
            label="Date"
            date={dateField.value}
            maximumDate={today}
            onChange={dateField.onChange}
          />
        </View>
        <FieldError message={errors.date?.message} align="right" />
      </View>
      <FormTextField
        control={control}
        name="comment"
        label="Comment"
        placeholder="What did you order? (optional)"
        multiline
      />
      <View style={styles.buttons}>
        <Button label="Save visit" onPress={() => void saveVisit()} />
        {visit && (
          <Button
            label="Delete visit"
            variant="destructive"
            onPress={() => deleteVisit(visit.id)}
          />
        )}
      </View>
    </FormSheet>
  );
}

function FieldError({ message, align }: { message?: string; align: 'center' | 'right' }) {
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="subhead" color="danger" align={align}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  dateField: { gap: spacing.sm },
  dateRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { gap: spacing.sm },
});
