import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { ScrollContent } from './scroll-content';
import { Text } from './text';
import { commonStyles, createStylesHook, radii, spacing } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, for children that scroll by themselves. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} justifyContent="flex-end" onClose={onClose}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton label="Close" glyph={X} color="secondaryText" onPress={onClose} />
        </View>
        {isFullHeight ? children : <ScrollContent>{children}</ScrollContent>}
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    ...commonStyles.contentColumn,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  fill: { flex: 1 },
}));
