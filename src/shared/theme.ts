import type { TextStyle } from 'react-native';

/** A tone is one meaning: red always asks the user to act, amber never does. */
export const tones = {
  primary: { foreground: '#0B6A99', surface: '#E8F5FB', border: '#BFE0F0' },
  success: { foreground: '#1B6E32', surface: '#E6F4EA', border: '#BFE3C9' },
  warning: { foreground: '#92400E', surface: '#FFFBEB', border: '#FDE68A' },
  danger: { foreground: '#B91C1C', surface: '#FEF2F2', border: '#FECACA' },
  neutral: { foreground: '#475569', surface: '#EEF2F6', border: '#E2E8F0' },
} as const;

export type Tone = keyof typeof tones;

export const colors = {
  primary: tones.primary.foreground,
  success: tones.success.foreground,
  warning: tones.warning.foreground,
  danger: tones.danger.foreground,
  neutral: tones.neutral.foreground,
  text: '#0F172A',
  secondary: '#475569',
  muted: '#64748B',
  inverse: '#FFFFFF',
  background: '#F8FAFC',
  card: '#FFFFFF',
  border: tones.neutral.border,
  chipBorder: '#CBD5E1',
  inputBorder: '#7C8BA1',
  warningBadge: '#FEF3C7',
  brandRed: '#E5483C',
  position: '#1E9BD7',
  // The camera and the full-screen viewer.
  darkBackground: '#000000',
  darkSurface: '#1F2937',
  darkMuted: '#B6C0CE',
  darkOverlay: 'rgba(0, 0, 0, 0.65)',
} as const;

export type ColorName = keyof typeof colors;

export const typography = {
  keyFigure: { fontSize: 36, lineHeight: 44, fontWeight: '800', letterSpacing: -0.5 },
  brand: { fontSize: 27, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  header: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { thumbnail: 8, notice: 12, card: 14, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, control: 54, thumbnail: 64 } as const;

export const PRESSED_OPACITY = 0.65;

/** For the few controls that float above content. Cards are flat. */
export const FLOATING_SHADOW = '0 3px 10px rgba(15, 23, 42, 0.25)';
