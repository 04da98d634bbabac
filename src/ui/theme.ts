import { createContext, use } from 'react';
import { DEFAULT_LANGUAGE, type Language } from '@/domain/language';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Selects the font. */
  language: Language;
}

export function createTheme(isDark: boolean, language: Language): Theme {
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, language };
}

export const ThemeContext = createContext<Theme>(createTheme(false, DEFAULT_LANGUAGE));

export function useTheme(): Theme {
  return use(ThemeContext);
}
