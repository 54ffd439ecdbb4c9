export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  result: { fontFamily: FONTS.semiBold, fontSize: 56, lineHeight: 66, letterSpacing: -1 },
  figure: { fontFamily: FONTS.semiBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 36 },
  input: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  keyFigure: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADII = { control: 12, card: 16, summary: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** Content is centered at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
/** Text that is already large, or shares a fixed row, grows less with the system text size. */
export const LIMITED_FONT_SCALE = 1.3;
