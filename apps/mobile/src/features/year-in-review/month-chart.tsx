import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../ui/format';
import { spacing } from '../../ui/theme';
import { CARD_COLORS, CardText } from './review-card';

export function formatMonth(monthIndex: number, month: 'long' | 'narrow'): string {
  return new Date(2000, monthIndex, 15).toLocaleDateString(undefined, { month });
}

/** A column for each month, with the busiest highlighted. */
export function MonthChart({ visitCounts }: { visitCounts: number[] }) {
  const maxCount = Math.max(...visitCounts);
  return (
    <View style={styles.chart}>
      {visitCounts.map((count, monthIndex) => (
        <View
          key={monthIndex}
          accessible
          role="img"
          aria-label={`${formatMonth(monthIndex, 'long')}: ${formatCount(count, 'visit')}`}
          style={styles.column}
        >
          <View style={{ flexGrow: maxCount - count }} />
          <ColumnLabel text={count > 0 ? String(count) : ' '} />
          <View
            style={[styles.bar, count === maxCount && styles.highlighted, { flexGrow: count }]}
          />
          <ColumnLabel text={formatMonth(monthIndex, 'narrow')} />
        </View>
      ))}
    </View>
  );
}

function ColumnLabel({ text }: { text: string }) {
  return (
    <CardText variant="footnote" align="center" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </CardText>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 4, flexDirection: 'row', minHeight: 110, maxHeight: 260 },
  column: { flex: 1, gap: spacing.xs },
  bar: { minHeight: 2, marginHorizontal: 2, borderRadius: 5, backgroundColor: CARD_COLORS.bar },
  highlighted: { backgroundColor: CARD_COLORS.highlight },
});
