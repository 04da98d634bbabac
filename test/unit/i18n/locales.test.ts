import { describe, expect, test } from 'vitest';
import { ERROR_CODES } from '@/domain/errors/error-codes';
import { getLocale, LANGUAGES } from '@/domain/language';
import { createTranslator } from '@/i18n/create-translator';
import { readLanguagePack } from '../../support/language-packs';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const MIN_SENTENCE_WORD_COUNT = 5;

function flattenTexts(value, key = '') {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}/${name}`));
}

function loadTexts(language) {
  const { messages, guide } = readLanguagePack(language);
  return new Map(flattenTexts({ messages, guide }));
}

function listPlaceholders(text) {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort().join();
}

const englishTexts = loadTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = loadTexts(language);
  const listKeysWhere = (isMatch) =>
    [...texts]
      .filter(([key, text]) =>
        isMatch(text, englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? ''),
      )
      .map(([key]) => key);

  test('has every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(getLocale(language)).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English text', () => {
    expect(
      listKeysWhere(
        (text, englishText) => listPlaceholders(text) !== listPlaceholders(englishText),
      ),
    ).toEqual([]);
  });

  test('has no empty text or untranslated sentence', () => {
    const isSentence = (text) => text.match(/\b[a-z]{3,} /gi)?.length >= MIN_SENTENCE_WORD_COUNT;

    expect(
      listKeysWhere(
        (text, englishText) =>
          text === '' || (language !== 'en' && text === englishText && isSentence(text)),
      ),
    ).toEqual([]);
  });
});

test('has a message for exactly the error codes', () => {
  expect(Object.keys(readLanguagePack('en').messages.errors).sort()).toEqual(
    [...ERROR_CODES].sort(),
  );
});

test.each([
  ['pl', 1, '1 działka'],
  ['pl', 22, '22 działki'],
  ['pl', 25, '25 działek'],
  ['pt', 0, '0 parcelas'],
])('selects the plural form in %s for %i', (language, count, expectedText) => {
  expect(createTranslator(language)('common.parcelCount', { count })).toBe(expectedText);
});

test('keeps i18next syntax in a value as text', () => {
  const name = '$t(common.save) {{name}}';

  expect(createTranslator('en')('report.planOf', { name })).toBe(`Plan of ${name}`);
});
