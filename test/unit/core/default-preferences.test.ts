import { expect, test } from 'vitest';
import { createDefaultPreferences } from '@/application/core/default-preferences';

test.each([
  [['pl-PL'], 'pl'],
  [['ja-JP', 'de-AT'], 'de'],
  [['nn-NO'], 'nb'],
  [['ja-JP'], 'en'],
])('selects for the device languages %j the language %s', (languageTags, expectedLanguage) => {
  expect(createDefaultPreferences({ languageTags, regionCode: null }).language).toBe(
    expectedLanguage,
  );
});

test('takes the country and its units from the device region', () => {
  expect(createDefaultPreferences({ languageTags: [], regionCode: 'PL' })).toMatchObject({
    defaultCountry: 'PL',
    areaUnit: 'ha',
  });
});

test('uses Great Britain for a region without a cadastre', () => {
  expect(createDefaultPreferences({ languageTags: [], regionCode: 'US' }).defaultCountry).toBe(
    'GB',
  );
});
