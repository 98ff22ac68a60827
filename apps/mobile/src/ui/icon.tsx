import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each glyph from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: GlyphComponent, color = 'text', size = 20 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} />
    </View>
  );
}
