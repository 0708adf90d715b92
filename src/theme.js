import { StyleSheet, useColorScheme } from 'react-native';

// The PDF builders share these tokens and must not import React Native.
export { PAPER_COLORS } from './paperColors';

const SCHEME_INDEPENDENT_COLORS = {
  accent: '#1AAEFF',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9D8EE',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  chartHoliday: '#F28A1E',
};

const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  header: '#183D72',
  primary: '#183D72',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0ECF7',
  link: '#0B62B0',
  background: '#F1F2F4',
  surface: '#FFFFFF',
  canvas: '#DCE1E9',
  scrim: 'rgba(10, 20, 36, 0.55)',
  text: '#14233A',
  textSecondary: '#556680',
  divider: '#DDE2E9',
  inputBorder: '#8593A8',
  neutral: '#45546B',
  neutralContainer: '#E8EBF0',
  success: '#14693A',
  successContainer: '#DCF3E4',
  warning: '#8A4B00',
  warningContainer: '#FFF0DC',
  error: '#B3261E',
  errorContainer: '#FDE4E2',
  chartNormal: '#183D72',
};

const DARK_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  header: '#12294D',
  primary: '#5CC3FF',
  onPrimary: '#06203F',
  primaryContainer: '#1F3656',
  link: '#7CCBFF',
  background: '#0D1624',
  surface: '#172336',
  canvas: '#0D1624',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#EDF2F9',
  textSecondary: '#A3B1C6',
  divider: '#29364A',
  inputBorder: '#6B7C96',
  neutral: '#C2CCDB',
  neutralContainer: '#29364A',
  success: '#7FDBA3',
  successContainer: '#133524',
  warning: '#FFC680',
  warningContainer: '#40290C',
  error: '#FFA69E',
  errorContainer: '#451A18',
  chartNormal: '#C9D8EE',
};

/** Each tone names a foreground colour and the container that it stands on. */
export const TONES = {
  primary: { color: 'primary', container: 'primaryContainer' },
  info: { color: 'link', container: 'primaryContainer' },
  neutral: { color: 'neutral', container: 'neutralContainer' },
  success: { color: 'success', container: 'successContainer' },
  warning: { color: 'warning', container: 'warningContainer' },
  error: { color: 'error', container: 'errorContainer' },
};

export const SPACING = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 6, input: 12, card: 16, sheet: 24, round: 999 };
export const SIZES = { touchTarget: 48, control: 52, maxContentWidth: 640 };

// One family per weight, because Android ignores fontWeight for asset fonts.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_SIZES = {
  display: { fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  headline: { fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

/** Caps the system text size in bars and title rows, so the content keeps its space. */
export const CAPPED_FONT_SCALE = 1.4;

export const SHADOWS = {
  card: '0 1px 2px rgba(10, 20, 36, 0.08)',
  floating: '0 6px 16px rgba(10, 20, 36, 0.28)',
};

export const ABSOLUTE_FILL = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
};

/** Centres content in a column on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.maxContentWidth,
  alignSelf: 'center',
};

export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the styles of the current colour scheme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
