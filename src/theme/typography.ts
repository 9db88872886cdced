import type {TextStyle} from 'react-native';

/** Each weight is its own family, named after its PostScript name. Never set `fontWeight`. */
export const fonts = {
  light: 'Figtree-Light',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const typography = {
  displayLarge: {fontFamily: fonts.light, fontSize: 88, lineHeight: 92},
  display: {fontFamily: fonts.light, fontSize: 56, lineHeight: 62, letterSpacing: -1.5},
  title1: {fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5},
  title2: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2},
  title3: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22},
  bodyLarge: {fontFamily: fonts.regular, fontSize: 18, lineHeight: 28},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20},
  bodySmall: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
