// Each weight is its own font family, so no style sets fontWeight.
export const FONT_FILES = {
  'Barlow-Regular': require('../../assets/fonts/Barlow-Regular.ttf'),
  'Barlow-Medium': require('../../assets/fonts/Barlow-Medium.ttf'),
  'Barlow-SemiBold': require('../../assets/fonts/Barlow-SemiBold.ttf'),
  'Barlow-Bold': require('../../assets/fonts/Barlow-Bold.ttf'),
  'BarlowSemiCondensed-Bold': require('../../assets/fonts/BarlowSemiCondensed-Bold.ttf'),
};

export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  figure: 'BarlowSemiCondensed-Bold',
};

function createFigureStyle(fontSize, lineHeight) {
  return { fontFamily: FONTS.figure, fontSize, lineHeight, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36 },
  subtitle: { fontFamily: FONTS.bold, fontSize: 23, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12.5, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12.5, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
  figureSmall: createFigureStyle(15, 20),
  figure: createFigureStyle(24, 28),
  figureLarge: createFigureStyle(42, 48),
};
