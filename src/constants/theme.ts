import type { TextStyle } from 'react-native';

export const DARK_COLORS = {
  background: '#0a0b0d',
  surface: '#141519',
  surfaceRaised: '#1c1e24',
  border: '#23252b',
  inputBorder: '#6b7280',
  primaryText: '#f1f5f9',
  secondaryText: '#cbd5e1',
  mutedText: '#94a3b8',
  accentFill: '#5b5ee8',
  onAccent: '#ffffff',
  accentText: '#a5a8fb',
  accentTint: '#20213f',
  success: '#34d399',
  successTint: '#122b24',
  warning: '#fbbf24',
  warningTint: '#2f2712',
  error: '#f87171',
  errorTint: '#321a1d',
  scrim: 'rgba(0, 0, 0, 0.66)',
  /** Behind logos and QR codes, which are drawn for white in both themes. */
  logoBackground: '#ffffff',
  qrForeground: '#0f172a',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  background: '#f5f6fa',
  surface: '#ffffff',
  surfaceRaised: '#eceef5',
  border: '#e2e5ee',
  inputBorder: '#7b8496',
  primaryText: '#0f172a',
  secondaryText: '#334155',
  mutedText: '#566275',
  accentFill: '#4f51dd',
  onAccent: '#ffffff',
  accentText: '#4446cf',
  accentTint: '#e9eafd',
  success: '#047250',
  successTint: '#dff5ec',
  warning: '#92400e',
  warningTint: '#fdf0d5',
  error: '#b91c1c',
  errorTint: '#fde8e8',
  scrim: 'rgba(15, 23, 42, 0.45)',
  logoBackground: '#ffffff',
  qrForeground: '#0f172a',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { text: ColorName; fill: ColorName }> = {
  neutral: { text: 'secondaryText', fill: 'surfaceRaised' },
  accent: { text: 'accentText', fill: 'accentTint' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  error: { text: 'error', fill: 'errorTint' },
};

/** Backgrounds of initials. White text has a contrast of at least 4.5:1 on each. */
export const IDENTITY_COLORS = [
  '#4f51dd',
  '#0f766e',
  '#b45309',
  '#be185d',
  '#1d4ed8',
  '#7e22ce',
  '#15803d',
  '#c2410c',
  '#0e7490',
  '#475569',
] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 10, card: 14, sheet: 20, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  sidebar: 260,
  rightPanel: 320,
  formColumn: 440,
  contentColumn: 720,
  wideColumn: 1160,
  sidebarBreakpoint: 1024,
  rightPanelBreakpoint: 1280,
} as const;

export const FONTS = {
  heading: 'BricolageGrotesque_700Bold',
  body: 'DMSans_400Regular',
  strong: 'DMSans_600SemiBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.heading, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.heading, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.body, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
