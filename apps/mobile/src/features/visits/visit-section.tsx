import type { Visit } from '@restaurant-list/core/visit';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStylesHook, spacing } from '../../ui/theme';
import { formatVisitDate } from './calendar-date';
import { RatingStars } from './rating-stars';
import { VisitSheet } from './visit-sheet';

/** One place's visits with their whole comments. Pressing a visit edits it. */
export function VisitSection({ visits }: { visits: Visit[] }) {
  const styles = useStyles();
  const [editedVisit, setEditedVisit] = useState<Visit>();
  return (
    <>
      {visits.length > 0 && (
        <Section title="Visits">
          {visits.map((visit) => (
            <Pressable
              key={visit.id}
              role="button"
              accessibilityHint="Edits the visit"
              onPress={() => setEditedVisit(visit)}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <View style={styles.heading}>
                <Text>{formatVisitDate(visit.date)}</Text>
                <RatingStars rating={visit.rating} />
              </View>
              {visit.comment !== '' && (
                <Text variant="subhead" color="secondaryText">
                  {visit.comment}
                </Text>
              )}
            </Pressable>
          ))}
        </Section>
      )}
      {editedVisit && (
        <VisitSheet
          providerPlaceId={editedVisit.providerPlaceId}
          visit={editedVisit}
          onClose={() => setEditedVisit(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: spacing.xs, padding: spacing.lg, outlineOffset: -2 },
  pressed: { backgroundColor: colors.fill },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
