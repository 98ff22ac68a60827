import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Separator } from './separator';
import { commonStyles, createStylesHook, radii, spacing } from './theme';

interface GroupedItemProps {
  isFirst: boolean;
  isLast: boolean;
  /** Appears above the group. */
  heading?: ReactNode;
  children: ReactNode;
}

/** Gives one row of a virtualized list the look that it would have in a Section. */
export function GroupedItem({ isFirst, isLast, heading, children }: GroupedItemProps) {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {heading}
      <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Separator />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { ...commonStyles.contentColumn, paddingHorizontal: spacing.lg },
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  last: { borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
}));
