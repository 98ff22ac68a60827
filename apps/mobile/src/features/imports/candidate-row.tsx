import type { Candidate } from '@restaurant-list/core/candidate';
import type { PlaceDetails } from '@restaurant-list/core/place';
import { findSameRestaurant } from '@restaurant-list/core/same-restaurant';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { View } from 'react-native';
import { usePlaces } from '../../data/collection-hooks';
import { CheckboxMark } from '../../ui/checkbox-mark';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { formatCount, joinDetails } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Quote } from '../../ui/quote';
import { Text } from '../../ui/text';
import { commonStyles, createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme';

const ICON_SIZE = 40;

interface CandidateRowProps {
  candidate: Candidate;
  onToggle: () => void;
  onChangeMatch: () => void;
}

export function CandidateRow({ candidate, onToggle, onChangeMatch }: CandidateRowProps) {
  const styles = useStyles();
  const { rawName, match, selected, excerpt, hasTimedOut } = candidate;
  const isSaved = useIsSaved(match);
  const notFoundLabel = hasTimedOut ? 'not found, retry' : 'not found';

  return (
    <View role="group" aria-label={rawName}>
      <Pressable
        role={match ? 'checkbox' : 'button'}
        aria-checked={match ? selected : undefined}
        onPress={match ? onToggle : onChangeMatch}
        style={({ pressed }) => [styles.summary, pressed && commonStyles.pressed]}
      >
        {match ? (
          <CuisineIcon cuisine={match.cuisine} size={ICON_SIZE} />
        ) : (
          <View style={styles.missingIcon}>
            <Icon glyph={SearchX} color="secondaryText" />
          </View>
        )}
        <View style={styles.labels}>
          <Text variant="headline" numberOfLines={2}>
            {match?.name ?? rawName}
          </Text>
          <Text variant="subhead" color="secondaryText" numberOfLines={2}>
            {match ? joinDetails(match.type, match.address || match.neighbourhood) : notFoundLabel}
          </Text>
          {isSaved && (
            <Text variant="subhead" color="success">
              Already saved
            </Text>
          )}
          {Boolean(excerpt) && (
            <View style={styles.excerpt}>
              <Quote text={excerpt} />
            </View>
          )}
        </View>
        {match && <CheckboxMark isChecked={selected} />}
      </Pressable>
      <Pressable
        role="button"
        onPress={onChangeMatch}
        style={({ pressed }) => [styles.action, pressed && commonStyles.pressed]}
      >
        <Text variant="label" color="tint" style={styles.actionLabel}>
          {getActionLabel(candidate)}
        </Text>
        <Icon glyph={ChevronRight} color="tint" size={16} />
      </Pressable>
    </View>
  );
}

function getActionLabel({ match, alternatives }: Candidate): string {
  if (alternatives.length === 0) return match ? 'Change' : 'Search or pin it';
  const adjective = match ? 'other' : 'near';
  return formatCount(alternatives.length, `${adjective} match`, `${adjective} matches`);
}

function useIsSaved(match: PlaceDetails | null): boolean {
  const places = usePlaces();
  return useMemo(
    () => match !== null && findSameRestaurant(places, match) !== undefined,
    [places, match],
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    outlineOffset: -2,
  },
  missingIcon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  labels: { flex: 1 },
  excerpt: { marginTop: spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: spacing.lg + ICON_SIZE + spacing.md,
    marginRight: spacing.lg,
    outlineOffset: -2,
  },
  actionLabel: { flexShrink: 1 },
}));
