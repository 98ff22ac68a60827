import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { commonStyles, createStylesHook, radii, spacing } from '../../ui/theme';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 88;

interface NoticeBarProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
  onDismiss: () => void;
}

/** A message with one action, floating over whichever screen is open. */
export function NoticeBar({ message, actionLabel, onAction, onDismiss }: NoticeBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="status" style={styles.bar}>
        <Text variant="subhead" style={styles.message}>
          {message}
        </Text>
        <Button label={actionLabel} variant="plain" onPress={onAction} />
        <IconButton label="Dismiss" glyph={X} color="secondaryText" onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  bar: {
    ...commonStyles.contentColumn,
    ...commonStyles.floating,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.tintFill,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
