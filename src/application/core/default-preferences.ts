import { countryCodeSchema } from '@/domain/country/country-code';
import { getDefaultUnits } from '@/domain/country/default-units';
import { DEFAULT_LANGUAGE, findSupportedLanguage } from '@/domain/language';
import type { Preferences } from '@/domain/preferences';
import type { DeviceLocale } from './core-services';

export function createDefaultPreferences({ languageTags, regionCode }: DeviceLocale): Preferences {
  const defaultCountry = countryCodeSchema.catch('GB').parse(regionCode);
  return {
    language: findSupportedLanguage(languageTags) ?? DEFAULT_LANGUAGE,
    defaultCountry,
    ...getDefaultUnits(defaultCountry),
    coordDisplay: 'national',
    updatedAt: 0,
  };
}
