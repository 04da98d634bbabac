import type { Language } from '@/domain/language';
import type { Preferences } from '@/domain/preferences';
import type { ReportSettings } from '@/domain/report/report';

/** The server writes dates in the phone's time zone, so that they match those in the app. */
export function createReportSettings(preferences: Preferences, language: Language): ReportSettings {
  return {
    ...preferences,
    language,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
