import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  // If the first icon had to load this font, the first screen would appear without its icons.
  MaterialDesignIcons,
};

/** Each weight and style is a family: Android ignores fontWeight for fonts loaded at runtime. */
export const FONTS = {
  sans: 'Inter_400Regular',
  sansItalic: 'Inter_400Regular_Italic',
  sansSemiBold: 'Inter_600SemiBold',
  sansBold: 'Inter_700Bold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifSemiBold: 'Literata_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.sansBold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONTS.sansSemiBold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.sansSemiBold, fontSize: 16, lineHeight: 23 },
  grammar: { fontFamily: FONTS.sansItalic, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONTS.sans, fontSize: 14, lineHeight: 20 },
  captionLabel: { fontFamily: FONTS.sansSemiBold, fontSize: 14, lineHeight: 20 },
  headword: { fontFamily: FONTS.serifSemiBold, fontSize: 32, lineHeight: 42 },
  example: { fontFamily: FONTS.serifItalic, fontSize: 16, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
