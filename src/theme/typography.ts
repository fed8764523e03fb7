import { Platform } from 'react-native';

// A browser shows the fallback while Poppins loads; a phone takes a single name.
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

/** Each weight is a family of its own: Android selects a font by file name. */
export const FONTS = {
  regular: `Poppins-Regular${FALLBACK}`,
  medium: `Poppins-Medium${FALLBACK}`,
  semibold: `Poppins-SemiBold${FALLBACK}`,
};

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.medium, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: FONTS.medium, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
};
