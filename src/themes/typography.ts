/** PostScript names, which iOS and Android both resolve. */
export const fontFamilies = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  semiBold: 'NotoSans-SemiBold',
  bold: 'NotoSans-Bold',
};

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
};

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** For text in a control of fixed size, or in an area that does not scroll. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

const MAX_FONT_SIZE = 34;

/** Headings grow less than body text, as they do in the system's own apps. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / textStyles[variant].fontSize);
}
