import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';

const lightColors = {
  background: '#F5F2F0',
  surface: '#FFFFFF',
  fill: '#EBE6E3',
  separator: '#DDD6D2',
  text: '#1F1A17',
  secondaryText: '#6A605A',
  tint: '#B93C0B',
  tintFill: '#FDE9DF',
  onTint: '#FFFFFF',
  danger: '#B8202E',
  dangerFill: '#FCE6E7',
  success: '#22703F',
  scrim: '#14111066',
};
export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#141110',
  surface: '#231F1D',
  fill: '#342E2B',
  separator: '#403936',
  text: '#F7F2EF',
  secondaryText: '#B3A8A1',
  tint: '#FF8F5A',
  tintFill: '#3F2416',
  onTint: '#24100A',
  danger: '#FF8A8F',
  dangerFill: '#41201F',
  success: '#6FD394',
  scrim: '#000000A6',
};

const colorsByTheme = { light: lightColors, dark: darkColors };
export type ThemeName = keyof typeof colorsByTheme;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 12, sheet: 20, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22 },
  subhead: { fontSize: 15, lineHeight: 20 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const commonStyles = {
  /** Keeps content readable on a tablet or desktop. */
  contentColumn: { width: '100%', maxWidth: 640, alignSelf: 'center' },
  /** The ring separates a dark surface from a dark map, where a shadow is invisible. */
  floating: { boxShadow: '0 2px 12px #1411102E, 0 0 0 1px #80808033' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
} satisfies Record<string, ViewStyle>;

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorsByTheme[useThemeName()];
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(defineStyles(lightColors)),
    dark: StyleSheet.create(defineStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeName()];
  };
}
