import { zodResolver } from '@hookform/resolvers/zod';
import type { Coordinates } from '@restaurant-list/core/geo';
import { placeNameSchema, type PlaceDetails } from '@restaurant-list/core/place';
import type { NamedPosition } from '@restaurant-list/core/same-restaurant';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useApi, usePlaceSearch } from '../../data/app-provider';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Text } from '../../ui/text';
import { commonStyles, spacing } from '../../ui/theme';
import { PinMap } from './pin-map';
import { resolvePin } from './resolve-pin';

const formSchema = z.object({ name: placeNameSchema });

interface PinFormProps {
  initialName: string;
  initialCoordinates: Coordinates | undefined;
  /** `pin` is what the user entered; `details` may be the dataset's record that it matches. */
  onSubmit: (details: PlaceDetails, pin: NamedPosition) => void;
  onCancel?: () => void;
}

export function PinForm({ initialName, initialCoordinates, onSubmit, onCancel }: PinFormProps) {
  const api = useApi();
  const placeSearch = usePlaceSearch();
  const [position, setPosition] = useState(initialCoordinates);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    if (!position) return;
    const pin = { name, ...position };
    onSubmit(await resolvePin({ api, placeSearch }, pin), pin);
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <PinMap initialPosition={position} onChange={setPosition} />
      <Text variant="subhead" color="secondaryText" align="center">
        {position ? 'Move the map until the pin is on the restaurant' : 'Zoom in to place the pin'}
      </Text>
      <View style={styles.actions}>
        {onCancel && <Button label="Search" variant="secondary" onPress={onCancel} />}
        <Button
          label="Use this pin"
          isDisabled={!position}
          isLoading={formState.isSubmitting}
          style={styles.submit}
          onPress={() => void submitForm()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { ...commonStyles.contentColumn, flex: 1, gap: spacing.md, padding: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm },
  submit: { flex: 1 },
});
