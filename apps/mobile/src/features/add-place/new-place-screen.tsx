import { MAX_NOTE_LENGTH, type PlaceDetails } from '@restaurant-list/core/place';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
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
import { CuisinePicker } from '../places/cuisine-picker';

interface NewPlaceScreenProps {
  place: PlaceDetails;
  initialListId: string | null;
}

/** Asks for a note, a list and a cuisine for a place that was just saved. */
export function NewPlaceScreen({ place, initialListId }: NewPlaceScreenProps) {
  const navigation = useNavigation();
  const { submitEdit } = useSyncEngine();
  const { control, getValues } = useForm({
    defaultValues: { note: '', listId: initialListId, cuisine: place.cuisine },
  });

  const saveChanges = useEffectEvent(() => {
    const { providerPlaceId } = place;
    const { note, listId, cuisine } = getValues();
    if (note !== '') submitEdit({ type: 'place.setNote', providerPlaceId, note, previousNote: '' });
    if (cuisine !== place.cuisine)
      submitEdit({ type: 'place.setCuisine', providerPlaceId, cuisine });
    if (listId)
      submitEdit({ type: 'list.addEntries', listId, providerPlaceIds: [providerPlaceId] });
  });
  // Done, Back and the back gesture all keep what was entered.
  useEffect(() => navigation.addListener('beforeRemove', () => saveChanges()), [navigation]);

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
