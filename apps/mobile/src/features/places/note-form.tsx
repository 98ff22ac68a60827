import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NOTE_LENGTH, noteSchema, type Place } from '@restaurant-list/core/place';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useSyncEngine } from '../../data/account-provider';
import { useUser } from '../../data/collection-hooks';
import { defineAccountValue } from '../../data/storage';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useLeaveEffect } from '../navigation/use-leave-effect';

// `previousNote` is the saved note at the first keystroke, which reveals a concurrent edit.
const formSchema = z.object({ note: noteSchema, previousNote: noteSchema });
// A draft is kept even while it is too long to save.
const draftSchema = formSchema.extend({ note: z.string() });

const toUneditedValues = (note: string) => ({ note, previousNote: note });

/** Stores a draft at each keystroke, and saves it on "Save note" or when the screen is left. */
export function NoteForm({ place }: { place: Place }) {
  const { providerPlaceId, note: savedNote } = place;
  const { store, submitEdit } = useSyncEngine();
  const user = useUser();
  const [storedDraft] = useState(() =>
    defineAccountValue(`note-draft:${providerPlaceId}`, draftSchema)(user.id),
  );
  const { control, getValues, reset } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: storedDraft.load() ?? toUneditedValues(savedNote),
  });
  const [note, previousNote] = useWatch({ control, name: ['note', 'previousNote'] });
  const isEdited = note !== previousNote;

  useEffect(() => {
    if (isEdited) storedDraft.save({ note, previousNote });
    else storedDraft.remove();
  }, [isEdited, note, previousNote, storedDraft]);

  // Another device's note replaces the text only while the user has typed nothing.
  useEffect(() => {
    if (!isEdited) reset(toUneditedValues(savedNote));
  }, [isEdited, savedNote, reset]);

  function saveNote() {
    const { data: values } = formSchema.safeParse(getValues());
    if (!values || values.note === values.previousNote) return;
    submitEdit({ type: 'place.setNote', providerPlaceId, ...values });
    storedDraft.remove();
    reset(toUneditedValues(values.note));
    Keyboard.dismiss();
  }

  useLeaveEffect(() => {
    // An edit would end the deletion's undo and then be refused. An undo restores the draft.
    const { collection, undoableMutation } = store.getState();
    const isDeletedByUser = undoableMutation && !collection.places.has(providerPlaceId);
    if (!isDeletedByUser) saveNote();
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What to order, who told you, when to go…"
        multiline
      />
      {isEdited && (
        <View style={styles.actions}>
          <Text variant="footnote" color="secondaryText">
            {note.length.toLocaleString()} of {MAX_NOTE_LENGTH.toLocaleString()}
          </Text>
          <Button
            label="Save note"
            variant="secondary"
            isDisabled={note.length > MAX_NOTE_LENGTH}
            onPress={saveNote}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
