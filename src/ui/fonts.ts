import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import type { TextStyle } from 'react-native';
import type { Language } from '@/domain/language';
import type { FontWeight } from './tokens';

export const FONT_ASSETS = {
  Archivo400: Archivo_400Regular,
  Archivo500: Archivo_500Medium,
  Archivo600: Archivo_600SemiBold,
  Archivo700: Archivo_700Bold,
};

/** Archivo has no Cyrillic and almost no Greek glyphs. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['bg', 'el', 'sr', 'uk'];

export function getFontStyle(weight: FontWeight, language: Language): TextStyle {
  return SYSTEM_FONT_LANGUAGES.includes(language)
    ? { fontWeight: weight }
    : { fontFamily: `Archivo${weight}` };
}
