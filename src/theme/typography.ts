import type {TextStyle} from 'react-native';

/**
 * iOS finds a font by its PostScript name and Android by its file name, so the
 * two are equal. Each weight is its own family: never set `fontWeight`.
 */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
  black: 'Figtree-Black',
} as const;

export type FontWeightName = keyof typeof fonts;

export const typography = {
  display: {
    fontFamily: fonts.black,
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: fonts.extraBold,
    fontSize: 19,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  item: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 21},
  body: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
