import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { ScrollContent } from './scroll-content';
import { Text } from './text';
import { commonStyles, createStylesHook, radii, spacing } from './theme';
import { useIsWide } from './use-is-wide';
import { useSheetMotion } from './use-sheet-motion';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, for children that scroll by themselves. */
  isFullHeight?: boolean;
  /** A function receives `dismissSheet`, which slides the sheet out and then calls `onClose`. */
  children: ReactNode | ((dismissSheet: () => void) => ReactNode);
}

/** A bottom sheet that is open while it is mounted. A wide screen centres it. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { translateY, scrimOpacity, dragHandlers, measureSheet, dismissSheet } =
    useSheetMotion(onClose);
  const content = typeof children === 'function' ? children(dismissSheet) : children;
  return (
    <Overlay
      label={title}
      justifyContent={isWide ? 'center' : 'flex-end'}
      scrimOpacity={scrimOpacity}
      onClose={dismissSheet}
    >
      <Animated.View
        onLayout={measureSheet}
        style={[
          styles.sheet,
          isWide && styles.centered,
          isFullHeight && styles.fill,
          { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
          { transform: [{ translateY }] },
        ]}
      >
        <View {...dragHandlers}>
          <View style={styles.dragHandle} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={2}
              selectable={false}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton label="Close" glyph={X} color="secondaryText" onPress={dismissSheet} />
          </View>
        </View>
        {isFullHeight ? content : <ScrollContent>{content}</ScrollContent>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    ...commonStyles.contentColumn,
    ...commonStyles.floating,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  centered: { maxWidth: 480, marginBottom: spacing.xl, borderRadius: radii.sheet },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.separator,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  fill: { flex: 1 },
}));
