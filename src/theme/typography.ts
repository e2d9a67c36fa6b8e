import type { TextStyle } from 'react-native';

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  largeTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  header: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
