import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

/** The argument for expo-font's `useFonts`. */
export const fontAssets = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold };

/** Each weight is its own family. Setting `fontWeight` as well makes Android fall back to the system font. */
export const fontFamilies = { medium: 'Inter_500Medium', bold: 'Inter_700Bold', extraBold: 'Inter_800ExtraBold' };

export const typography = {
  verdict: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 38, letterSpacing: -1.1 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 30, lineHeight: 34, letterSpacing: -0.9 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 23, lineHeight: 28, letterSpacing: -0.6 },
  section: { fontFamily: fontFamilies.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.4 },
  navigation: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.extraBold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  footnote: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 15 },
  tab: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;
