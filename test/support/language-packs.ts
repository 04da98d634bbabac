import { readFileSync } from 'node:fs';

export function readLanguagePack(language) {
  const readJson = (directory) =>
    JSON.parse(readFileSync(`src/i18n/${directory}/${language}.json`, 'utf8'));
  return { language, messages: readJson('locales'), guide: readJson('guide') };
}
