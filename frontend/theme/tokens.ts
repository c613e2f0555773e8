// Design tokens. LOOK.md explains them. Every text colour has a contrast of 4.5:1 on every surface.

export const colors = {
  page: '#FAF7F2',
  card: '#FFFFFF',
  inset: '#F5F0EA',
  hairline: '#E3DDD3',
  outline: '#8A8378',
  scrim: 'rgba(38, 35, 31, 0.5)',

  text: '#26231F',
  secondaryText: '#4A4F59',
  placeholder: '#636974',
  onAccent: '#FFFFFF',

  accent: '#1F5F57',
  accentTint: '#E3F0ED',
  coral: '#B23A32',
  coralTint: '#FBEAE7',

  clear: '#1E6140',
  clearTint: '#E1F2E7',
  faulted: '#7A4E00',
  faultedTint: '#FBEFD3',
  eliminated: '#8E1F3A',
  eliminatedTint: '#FAE5EA',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const fontSizes = {
  caption: 12,
  detail: 14,
  body: 16,
  heading: 20,
  figure: 24,
  title: 32,
  timer: 56,
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const elevations = {
  low: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.10)' },
  medium: { boxShadow: '0 4px 8px rgba(0, 0, 0, 0.15)' },
  high: { boxShadow: '0 8px 16px rgba(0, 0, 0, 0.20)' },
} as const;

export const touchTargets = { standard: 48, timer: 72 } as const;

/** Caps system text scaling for figures and bars, whose width or height cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
export const MAX_FONT_SCALE = 2;
