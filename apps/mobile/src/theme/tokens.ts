const PALETTE = {
  gray: {
    0: '#FFFFFF',
    50: '#F2F2F4',
    100: '#E5E5E8',
    300: '#A8A8AE',
    350: '#949497',
    400: '#919198',
    500: '#6E6E75',
    550: '#676A6F',
    600: '#5C5C62',
    700: '#3E4045',
    800: '#2A2B2F',
    850: '#1F2023',
    900: '#1A1A1A',
    950: '#161719',
  },
  green: {
    50: '#EAF7F0',
    200: '#90D4B0',
    300: '#4DB882',
    400: '#38A46D',
    500: '#1F9660',
    600: '#037F4E',
    700: '#24603F',
    900: '#10301F',
  },
  red: { 50: '#FFF0ED', 400: '#FF6B50', 600: '#D32C17', 900: '#3A1A14' },
  yellow: { 50: '#FFF7D6', 200: '#FFE566', 700: '#876B02', 900: '#3A330F' },
};

const { gray, green, red, yellow } = PALETTE;

const LIGHT_COLORS = {
  page: gray[0],
  surface: gray[0],
  /** A control that sits on `fill`. */
  raised: gray[0],
  fill: gray[50],
  border: gray[100],
  outline: gray[350],
  foreground: gray[900],
  secondary: gray[600],
  muted: gray[500],
  primary: green[600],
  'on-primary': gray[0],
  'primary-tint': green[50],
  chart: green[500],
  'chart-secondary': green[200],
  danger: red[600],
  'danger-tint': red[50],
  warning: yellow[700],
  'warning-tint': yellow[50],
  'on-cover': gray[0],
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  page: gray[950],
  surface: gray[850],
  raised: gray[700],
  fill: gray[800],
  border: gray[700],
  outline: gray[550],
  foreground: gray[50],
  secondary: gray[300],
  muted: gray[400],
  primary: green[400],
  'on-primary': gray[950],
  'primary-tint': green[900],
  chart: green[300],
  'chart-secondary': green[700],
  danger: red[400],
  'danger-tint': red[900],
  warning: yellow[200],
  'warning-tint': yellow[900],
  'on-cover': gray[0],
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const COVER_COLORS = ['#1F6F5C', '#2F6690', '#5B5794', '#9A5B2E', '#8E3B4B'];

export const RADII = { input: 8, button: 12, card: 16, sheet: 24 };

export const GUTTER = 16;

export const TEXT_STYLES = {
  headword: { fontSize: 60, lineHeight: 80, fontWeight: '700' },
  hero: { fontSize: 34, lineHeight: 46, fontWeight: '700' },
  display: { fontSize: 26, lineHeight: 36, fontWeight: '700' },
  large: { fontSize: 22, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 19, lineHeight: 26, fontWeight: '700' },
  sentence: { fontSize: 18, lineHeight: 28, fontWeight: '400' },
  paragraph: { fontSize: 16, lineHeight: 26, fontWeight: '400' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MOTION = { pressedScale: 0.97, pressDurationMs: 90, resultDurationMs: 260 };

export function getColorVariable(role: string): `--color-${string}` {
  return `--color-${role}`;
}
