import { z } from 'zod';
import { defineAddressSource } from '../address-source';

const POSTCODE = /\b\d\d-\d{3}\b/;
const STREET_ABBREVIATION = /\bul(?:\.| )/i;
/** A house number that the town follows without a comma, unlike the day in "3 Maja 5". */
const NUMBER_BEFORE_TOWN = /(\d\p{L}?) (?=\p{L}{2}[^\d,]*$)/u;

const gridValueSchema = z.string().min(1).pipe(z.coerce.number());
const resultSchema = z.object({
  city: z.string(),
  street: z.string().nullish(),
  number: z.string().nullish(),
  code: z.string().nullish(),
  jednostka: z.string().nullish(),
  x: gridValueSchema,
  y: gridValueSchema,
});

/** The service reads only `town, street number` and `village number`. */
function listTownFirstForms(text: string): string[] {
  const parts = text
    .replace(POSTCODE, ',')
    .replace(STREET_ABBREVIATION, ',')
    .replace(NUMBER_BEFORE_TOWN, '$1,')
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const [first = '', second] = parts;
  if (second === undefined) {
    const wordCount = first.split(' ').length;
    const forms = wordCount > 2 ? [first.replace(' ', ', '), first] : [first];
    return /\D \d/.test(first) ? forms : [];
  }
  const streetFirstForm = `${second}, ${first}`;
  const townFirstForm = `${first}, ${second}`;
  if (/\d/.test(second)) {
    return [townFirstForm];
  }
  // In `Lipki 12, 07-104 Stoczek` the second name is only the post town.
  return [streetFirstForm, /\d/.test(first) ? first : townFirstForm];
}

export const polishAddresses = defineAddressSource({
  id: 'pl-addresses',
  countryCode: 'PL',
  defaultUrl: 'https://services.gugik.gov.pl/uug/',
  createRequests: (text) =>
    listTownFirstForms(text).map((address) => ({
      query: { request: 'GetAddress', address, accuracy: 0.5, exact_number: 0 },
    })),
  // The notice that a blocked client receives has no `results`.
  responseSchema: z.object({ results: z.record(z.string(), resultSchema).nullable() }),
  readMatches: ({ results }) =>
    Object.values(results ?? {}).map(({ city, street, number, code, jednostka, x, y }) => ({
      label: [
        [street ?? city, number],
        [code, street && city],
      ]
        .map((words) => words.filter(Boolean).join(' '))
        .filter(Boolean)
        .join(', '),
      street: street ?? city,
      houseNumber: number ?? undefined,
      postcode: code,
      towns: [city],
      regions: jednostka,
      easting: x,
      northing: y,
    })),
});
