import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { createStylesHook, radii } from './theme';

interface IconBadgeProps {
  glyph: Glyph;
  /** Replaces `glyph`. */
  initial?: string;
  size?: number;
}

/** A decorative icon on a tinted disc. */
export function IconBadge({ glyph, initial, size = 40 }: IconBadgeProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      {initial ? (
        <Text
          variant="headline"
          color="tint"
          allowFontScaling={false}
          style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon glyph={glyph} color="tint" size={size / 2} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tintFill,
  },
}));
