import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Icon, type Glyph } from '../../ui/icon';
import { createStylesHook, useColors } from '../../ui/theme';

const DEFAULT_SIZE = 32;

/** A list's emoji on a rounded square, which distinguishes it from a round cuisine badge. */
export function ListEmoji({ emoji, size = DEFAULT_SIZE }: { emoji: string; size?: number }) {
  const colors = useColors();
  return (
    <Tile size={size}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={{ color: colors.text, fontSize: size * 0.55 }}
      >
        {emoji}
      </Text>
    </Tile>
  );
}

/** An icon in place of the emoji, for a row among lists that is not itself a list. */
export function ListGlyph({ glyph, size = DEFAULT_SIZE }: { glyph: Glyph; size?: number }) {
  return (
    <Tile size={size}>
      <Icon glyph={glyph} color="tint" size={size * 0.55} />
    </Tile>
  );
}

function Tile({ size, children }: { size: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tintFill },
}));
