import { getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/application/core/core-services';

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
  };
}
