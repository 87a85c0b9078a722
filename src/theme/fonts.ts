export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

const createTextStyle = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: createTextStyle(fonts.bold, 32, 44),
  figure: createTextStyle(fonts.bold, 26, 36),
  title: createTextStyle(fonts.semiBold, 18, 26),
  heading: createTextStyle(fonts.semiBold, 16, 24),
  label: createTextStyle(fonts.semiBold, 15, 22),
  bodyMedium: createTextStyle(fonts.medium, 15, 22),
  body: createTextStyle(fonts.regular, 15, 22),
  secondaryLabel: createTextStyle(fonts.semiBold, 13, 20),
  secondary: createTextStyle(fonts.regular, 13, 20),
  captionLabel: createTextStyle(fonts.semiBold, 12, 18),
  caption: createTextStyle(fonts.regular, 12, 18),
};

export type TextVariant = keyof typeof typography;
