import type { Cuisine } from '@restaurant-list/core/cuisine';
import { StyleSheet, View } from 'react-native';
import { CuisineIcon } from '../../ui/cuisine-icon';
import { radii, spacing } from '../../ui/theme';
import { CARD_COLORS, CardText, useIsLargeCard } from './review-card';

interface RankingRow {
  label: string;
  value: number;
  /** Adds the cuisine's badge. */
  cuisine?: Cuisine;
}

interface RankingChartProps {
  /** Highest value first. */
  rows: RankingRow[];
  formatValue?: (value: number) => string;
}

/** Horizontal bars for as many of the leading rows as fit on a card. */
export function RankingChart({ rows, formatValue = String }: RankingChartProps) {
  const rowCount = useIsLargeCard() ? 5 : 3;
  const maxValue = rows[0]?.value ?? 1;
  return (
    <View role="list" style={styles.chart}>
      {rows.slice(0, rowCount).map(({ label, value, cuisine }, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          {cuisine && <CuisineIcon cuisine={cuisine} size={36} />}
          <View style={styles.measure}>
            <View style={styles.row}>
              <CardText variant="label" numberOfLines={1} style={styles.label}>
                {label}
              </CardText>
              <CardText variant="label">{formatValue(value)}</CardText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  index === 0 && styles.highlighted,
                  { width: `${(100 * value) / maxValue}%` },
                ]}
              />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  measure: { flex: 1, gap: spacing.xs },
  label: { flex: 1 },
  track: { borderRadius: radii.round, backgroundColor: CARD_COLORS.track },
  bar: { height: 10, borderRadius: radii.round, backgroundColor: CARD_COLORS.bar },
  highlighted: { backgroundColor: CARD_COLORS.highlight },
});
