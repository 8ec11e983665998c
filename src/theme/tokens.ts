import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A0D12',
  surface: '#121720',
  surfaceRaised: '#1A212D',
  outline: '#FFFFFF14',
  outlineStrong: '#FFFFFF29',
  track: '#3A4454',
  scrim: '#05070AB8',
  onSurface: '#F4F7FA',
  onSurfaceVariant: '#A6B1BF',
  onSurfaceMuted: '#828E9E',
  primary: '#2FDCC0',
  onPrimary: '#04211C',
  info: '#27BEE3',
  warning: '#F2BE5C',
  error: '#FF7A73',
} as const;

export type ColorName = keyof typeof colors;

/** From a low level to a high level. */
export const gradient = [colors.info, colors.primary, '#9BE36F'] as const;

const opacities = { none: 0, fill: 0.13, border: 0.38 } as const;

/** `color` must be opaque. */
export function applyOpacity(color: ColorName, opacity: keyof typeof opacities): string {
  const alpha = Math.round(opacities[opacity] * 255);
  return `${colors[color]}${alpha.toString(16).padStart(2, '0')}`;
}

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { field: 14, card: 18, panel: 24, round: 999 } as const;

export const sizes = { border: 1, icon: 22, touchTarget: 44, button: 52 } as const;

export const shadows = { floating: '0 12px 32px #00000073' } as const;

export const motion = { pressScale: 0.96, pressMs: 110, crossfadeMs: 400 } as const;

export const fonts = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semiBold: 'Geist_600SemiBold',
  bold: 'Geist_700Bold',
  mono: 'GeistMono_500Medium',
} as const;

/** Limits for the system font scale. `limited` is for text that cannot wrap. */
export const maxFontScales = { wrapping: 2, limited: 1.25 } as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 37, letterSpacing: -0.8 },
  title: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  monoTitle: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  monoBody: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 21 },
  monoCaption: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18, letterSpacing: -0.3 },
  monoMicro: { fontFamily: fonts.mono, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
