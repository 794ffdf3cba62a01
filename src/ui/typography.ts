import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { StyleSheet } from 'react-native';

export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  SourceSerif4_600SemiBold,
};

export const WEIGHT_STYLES = StyleSheet.create({
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  bold: { fontFamily: 'Inter_700Bold' },
});

const SERIF = { fontFamily: 'SourceSerif4_600SemiBold' };
const { regular, semibold } = WEIGHT_STYLES;

export const VARIANT_STYLES = StyleSheet.create({
  display: { ...SERIF, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  headline: { ...SERIF, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { ...SERIF, fontSize: 20, lineHeight: 25, letterSpacing: -0.25 },
  host: { ...regular, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  bodyLarge: { ...regular, fontSize: 17, lineHeight: 26, letterSpacing: -0.25 },
  field: { ...regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  label: { ...semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { ...regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  footnote: { ...regular, fontSize: 13, lineHeight: 18 },
  caption: { ...semibold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof VARIANT_STYLES;

export type FontWeight = keyof typeof WEIGHT_STYLES;

export const { url: URL_STYLE } = StyleSheet.create({
  // Inter's second stylistic set distinguishes I, l and 1.
  url: { fontVariant: ['stylistic-two'], writingDirection: 'ltr' },
});
