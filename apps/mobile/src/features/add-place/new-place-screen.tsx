import type { Edit } from '@restaurant-list/core/edit';
import { MAX_NOTE_LENGTH, type Place, type PlaceDetails } from '@restaurant-list/core/place';
import { useRef } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useSyncEngine } from '../../data/account-provider';
import { Button } from '../../ui/button';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { FormTextField } from '../../ui/form-text-field';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Section } from '../../ui/section';
import { ListPicker } from '../lists/list-picker';
import { navigateBack } from '../navigation/back-button';
import { useLeaveEffect } from '../navigation/use-leave-effect';
import { CuisinePicker } from '../places/cuisine-picker';

interface FormValues extends Pick<Place, 'note' | 'cuisine'> {
  listId: string | null;
}

interface NewPlaceScreenProps {
  place: PlaceDetails;
  initialListId: string | null;
}

/** Asks for a note, a list and a cuisine for a place that was just saved. */
export function NewPlaceScreen({ place, initialListId }: NewPlaceScreenProps) {
  const { submitEdit } = useSyncEngine();
  const { control, getValues } = useForm<FormValues>({
    defaultValues: { note: '', listId: initialListId, cuisine: place.cuisine },
  });
  const savedValuesRef = useRef<FormValues>({ note: '', listId: null, cuisine: place.cuisine });

  useLeaveEffect(() => {
    const values = getValues();
    getEdits(place.providerPlaceId, savedValuesRef.current, values).forEach(submitEdit);
    savedValuesRef.current = values;
  });

  return (
    <Screen title="Saved" footer={<Button label="Done" onPress={navigateBack} />}>
      <ScrollContent>
        <Section>
          <Row
            leading={<CuisineIcon cuisine={place.cuisine} />}
            title={place.name}
            subtitle={place.address || place.neighbourhood}
          />
        </Section>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Who recommended it? What should you order?"
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        <Controller
          control={control}
          name="listId"
          render={({ field }) => <ListPicker listId={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="cuisine"
          render={({ field }) => <CuisinePicker cuisine={field.value} onChange={field.onChange} />}
        />
      </ScrollContent>
    </Screen>
  );
}

function getEdits(
  providerPlaceId: string,
  saved: FormValues,
  { note, cuisine, listId }: FormValues,
): Edit[] {
  const providerPlaceIds = [providerPlaceId];
  const edits: Edit[] = [];
  if (note !== saved.note) {
    edits.push({ type: 'place.setNote', providerPlaceId, note, previousNote: saved.note });
  }
  if (cuisine !== saved.cuisine) edits.push({ type: 'place.setCuisine', providerPlaceId, cuisine });
  if (saved.listId && saved.listId !== listId) {
    edits.push({ type: 'list.removeEntries', listId: saved.listId, providerPlaceIds });
  }
  if (listId && listId !== saved.listId) {
    edits.push({ type: 'list.addEntries', listId, providerPlaceIds });
  }
  return edits;
}
