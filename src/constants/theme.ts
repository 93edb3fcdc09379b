import type {TextStyle} from 'react-native';

export const colors = {
  navy: '#1f3a89',
  ink: '#0e172b',
  white: '#ffffff',
  strip: '#e6ecfd',
  stripRule: '#c4d4ff',
  progress: '#9db2ee',
  accent: '#f1c74b',
  accentSoft: '#fef9e7',
  page: '#fafafd',
  cardBorder: '#e2eaf2',
  muted: '#5a6272',
  fieldBorder: '#858d9c',
  readOnly: '#f0f1f3',
  green: '#0d7a3e',
  greenSoft: '#dcfce7',
  red: '#c10007',
  redSoft: '#ffe2e2',
  amber: '#7a5200',
  amberSoft: '#fef3c6',
  scrim: '#0e172b99',
  onNavySoft: '#ffffff1f',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'solid';

export const toneColors: Record<Tone, {text: ColorName; background: ColorName}> = {
  neutral: {text: 'muted', background: 'readOnly'},
  info: {text: 'navy', background: 'strip'},
  success: {text: 'green', background: 'greenSoft'},
  warning: {text: 'amber', background: 'amberSoft'},
  solid: {text: 'white', background: 'ink'},
  danger: {text: 'red', background: 'redSoft'},
};

export const spacing = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24} as const;

export const radius = {control: 4, panel: 8, card: 12, sheet: 16, round: 999} as const;

export const sizes = {
  touchTarget: 44,
  topBar: 52,
  stripIcon: 18,
  barIcon: 24,
  contentMaxWidth: 640,
} as const;

// No font family is set: the system font is Roboto on Android and San Francisco on iOS.
export const typography = {
  figure: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  heading: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  total: {fontSize: 17, lineHeight: 22, fontWeight: '700'},
  amount: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  input: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
  title: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  body: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  meta: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
