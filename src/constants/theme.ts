import type { TextStyle } from 'react-native';
import { scaleSize } from '../utils/scaleSize';

export const colors = {
  background: '#150730',
  /** Opaque surface of sheets, dialogs and toasts. */
  overlaySurface: '#2A1260',
  /** Surface of controls over the canvas; dark enough for white text over a white canvas. */
  canvasControl: 'rgba(33, 13, 74, 0.94)',
  tabBar: '#1A0A3A',
  scrim: 'rgba(8, 2, 20, 0.7)',
  card: 'rgba(255, 255, 255, 0.06)',
  control: 'rgba(255, 255, 255, 0.09)',
  field: 'rgba(10, 2, 28, 0.45)',
  track: 'rgba(255, 255, 255, 0.16)',
  border: 'rgba(221, 184, 255, 0.15)',
  borderStrong: 'rgba(221, 184, 255, 0.36)',
  primary: '#7C3AED',
  accent: '#FFD24A',
  onAccent: '#24104F',
  text: '#FFFFFF',
  textSecondary: '#CDBBEB',
  textPlaceholder: '#A993D4',
  textSelection: 'rgba(255, 210, 74, 0.33)',
  success: '#5BE3A6',
  warning: '#FF9F5A',
  error: '#FF8C9C',
  errorSurface: 'rgba(255, 140, 156, 0.14)',
  info: '#7FE7FF',
} as const;

/** Values for the `backgroundImage` style. */
export const gradients = {
  screen: 'linear-gradient(180deg, #2B0E63 0%, #1B0B3B 55%, #150730 100%)',
  primary: 'linear-gradient(135deg, #8E3DF5 0%, #5B21D6 100%)',
  accent: 'linear-gradient(180deg, #FFE27F 0%, #FFC226 100%)',
  featureCard: 'linear-gradient(135deg, #6424C0 0%, #3A1585 100%)',
  halo: 'radial-gradient(closest-side, rgba(160, 90, 255, 0.5) 0%, rgba(160, 90, 255, 0) 100%)',
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  primary: '0 6px 20px rgba(124, 58, 237, 0.45)',
  accent: '0 4px 18px rgba(255, 194, 38, 0.35)',
  overlay: '0 12px 40px rgba(5, 0, 18, 0.6)',
} as const;

/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Outfit-Regular',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
  extraBold: 'Outfit-ExtraBold',
  notation: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: scaleSize(32) },
  heading: { fontFamily: fonts.bold, fontSize: scaleSize(20) },
  row: { fontFamily: fonts.semiBold, fontSize: scaleSize(16) },
  body: { fontFamily: fonts.regular, fontSize: scaleSize(16), lineHeight: scaleSize(23) },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13 },
  section: { fontFamily: fonts.bold, fontSize: 12, letterSpacing: 1.6, textTransform: 'uppercase' },
  notation: { fontFamily: fonts.notation, fontSize: scaleSize(17) },
  notationDetail: { fontFamily: fonts.notation, fontSize: 13 },
} as const satisfies Record<string, TextStyle>;

/** Values for `maxFontSizeMultiplier`. */
export const maxFontScales = {
  /** Titles, fields and labels that share a row. */
  title: 1.3,
  /** Text over the canvas or in a container of fixed size. */
  compact: 1.2,
} as const;

/** The advance width of `fonts.notation` as a fraction of the font size. */
export const NOTATION_CHARACTER_WIDTH = 0.6;

export const spacing = {
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  section: 24,
  screenEdge: scaleSize(20),
} as const;

export const radii = { small: 12, control: 16, card: 20, overlay: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, icon: 20 } as const;

export const DISABLED_OPACITY = 0.4;

const THROW_COLORS = [
  '#A993D4',
  '#7FE7FF',
  '#B9A6E0',
  '#5BE3A6',
  '#FF8FC7',
  '#FFD24A',
  '#FF9F5A',
  '#8FB2FF',
  '#D99BFF',
  '#FF7B8E',
];
const FIRST_REPEATED_HEIGHT = 3;

/** Heights above 9 reuse the colours of 3 to 9, because those of 0 and 2 are muted. */
export function getThrowColor(height: number): string {
  if (height < THROW_COLORS.length) {
    return THROW_COLORS[height];
  }
  const repeatedCount = THROW_COLORS.length - FIRST_REPEATED_HEIGHT;
  return THROW_COLORS[FIRST_REPEATED_HEIGHT + ((height - THROW_COLORS.length) % repeatedCount)];
}
