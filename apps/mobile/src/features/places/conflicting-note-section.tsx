import { MAX_NOTE_LENGTH, type Place } from '@restaurant-list/core/place';
import { StyleSheet, View } from 'react-native';
import { useSyncEngine } from '../../data/account-provider';
import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function ConflictingNoteSection({ place }: { place: Place }) {
  if (place.conflictingNotes.length === 0) return null;
  return (
    <Section
      title="Another version of this note"
      footer="From another device, or a place that you merged with this one."
    >
      {place.conflictingNotes.map((otherNote) => (
        <ConflictingNote key={otherNote} place={place} otherNote={otherNote} />
      ))}
    </Section>
  );
}

function ConflictingNote({ place, otherNote }: { place: Place; otherNote: string }) {
  const { submitEdit } = useSyncEngine();
  const combinedNote = `${place.note}\n${otherNote}`.trim();
  const chooseNote = (note: string) =>
    submitEdit({
      type: 'place.chooseNote',
      providerPlaceId: place.providerPlaceId,
      note,
      previousNote: place.note,
      dismissedNotes: [otherNote],
    });

  return (
    <View style={styles.conflict}>
      <Text selectable>{otherNote}</Text>
      <View style={styles.choices}>
        {combinedNote.length <= MAX_NOTE_LENGTH && (
          <Button
            label="Keep both"
            variant="secondary"
            style={styles.choice}
            onPress={() => chooseNote(combinedNote)}
          />
        )}
        <Button
          label="Use this"
          variant="secondary"
          style={styles.choice}
          onPress={() => chooseNote(otherNote)}
        />
        <Button
          label="Discard"
          variant="destructive"
          style={styles.choice}
          onPress={() => chooseNote(place.note)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  conflict: { gap: spacing.md, padding: spacing.lg },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
