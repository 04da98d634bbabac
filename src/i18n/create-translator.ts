import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { createI18n } from './i18n-instance';
import bg from './locales/bg.json';
import ca from './locales/ca.json';
import cs from './locales/cs.json';
import cy from './locales/cy.json';
import da from './locales/da.json';
import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import es from './locales/es.json';
import et from './locales/et.json';
import fi from './locales/fi.json';
import fr from './locales/fr.json';
import ga from './locales/ga.json';
import hr from './locales/hr.json';
import hu from './locales/hu.json';
import it from './locales/it.json';
import lt from './locales/lt.json';
import lv from './locales/lv.json';
import mt from './locales/mt.json';
import nb from './locales/nb.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import ro from './locales/ro.json';
import sk from './locales/sk.json';
import sl from './locales/sl.json';
import sr from './locales/sr.json';
import sv from './locales/sv.json';
import tr from './locales/tr.json';
import uk from './locales/uk.json';

// prettier-ignore
const MESSAGES = {
  bg, ca, cs, cy, da, de, el, en, es, et, fi, fr, ga, hr, hu,
  it, lt, lv, mt, nb, nl, pl, pt, ro, sk, sl, sr, sv, tr, uk,
};

/** For link pages and emails. The app must not import this module, which holds every language. */
export function createTranslator(language: Language): TFunction {
  return createI18n({ language, messages: MESSAGES[language] }).t;
}
