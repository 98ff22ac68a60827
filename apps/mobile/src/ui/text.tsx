import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useColors, type ColorName } from './theme';

/** The largest size that the user's text setting can reach, so titles grow less than body text. */
const MAX_FONT_SIZE = 48;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  numberOfLines,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SIZE / typography[variant].fontSize}
      numberOfLines={numberOfLines && scaleLineLimit(numberOfLines)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Large text gets more lines, so that it truncates no sooner. Single-line text stays on one. */
function scaleLineLimit(lineLimit: number): number {
  return lineLimit === 1 ? 1 : Math.round(lineLimit * Math.max(PixelRatio.getFontScale(), 1));
}
