import { Pressable } from 'react-native';
import { Icon, type Glyph } from './icon';
import { commonStyles, createStylesHook, MIN_TOUCH_SIZE, radii, type ColorName } from './theme';

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  glyph: Glyph;
  onPress: () => void;
  color?: ColorName;
  /** Adds a background and a shadow, for use over the map. */
  isFloating?: boolean;
}

export function IconButton({ label, glyph, onPress, color = 'tint', isFloating }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isFloating && styles.floating,
        pressed && commonStyles.pressed,
      ]}
    >
      <Icon glyph={glyph} color={color} size={22} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: { ...commonStyles.floating, backgroundColor: colors.surface },
}));
