import { createStore } from 'zustand/vanilla';
import type { Language } from '@/domain/language';
import { activateLanguage, createI18n } from '@/i18n/i18n-instance';
import type { CoreAdapters, CoreServices } from './core-services';

/** Loads only the preferred language, and another one whenever that preference changes. */
export async function loadActiveLanguage(
  { loadLanguagePack, crashReporter }: Pick<CoreAdapters, 'loadLanguagePack' | 'crashReporter'>,
  preferences: CoreServices['preferences'],
): Promise<Pick<CoreServices, 'i18n' | 'guide'>> {
  const initialPack = await loadLanguagePack(preferences.getState().language);
  const i18n = createI18n(initialPack);
  const guide = createStore(() => initialPack.guide);

  async function switchLanguage(language: Language): Promise<void> {
    const pack = await loadLanguagePack(language);
    // The user may have chosen another language while this one was loading.
    if (preferences.getState().language === language) {
      activateLanguage(i18n, pack);
      guide.setState(pack.guide, true);
    }
  }

  preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      switchLanguage(language).catch(crashReporter.reportError);
    }
  });
  return { i18n, guide };
}
