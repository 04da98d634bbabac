import { normalizeSearchText } from '@/domain/search/normalize-search-text';

/** Articles and fillers, which people add or omit freely. */
// prettier-ignore
const IGNORED_WORDS = new Set([
  'de', 'del', 'della', 'des', 'di', 'du', 'el', 'la', 'le', 'les', 'los', 'the',
  'n', 'no', 'nr', 'cedex', 'ul', 'ulica', 'ulice',
  'alevik', 'kula', 'linn', 'talu', 'tanav', 'tn', 'vald',
]);

/** Each word of a group is read as the group's first word. */
// prettier-ignore
const SYNONYM_GROUPS = [
  'al allee aleja aleje', 'av ave avda avenue avenida avinguda', 'bd bld blvd boulevard',
  'calle cl carrer', 'ch chem chemin', 'close cls', 'cres crescent', 'ct court', 'ctra carretera',
  'dr drive', 'gdns gardens', 'gt gate gata', 'imp impasse', 'ln lane', 'pl place plac plaza plass',
  'rd road', 'rte route', 'sq square', 'st street saint sint', 'ste sainte',
  'str straat strasse strada', 'terr terrace',
].map((group) => group.split(' '));
const CANONICAL_WORDS = new Map(
  SYNONYM_GROUPS.flatMap((words) => words.map((word) => [word, words[0]])),
);

/** The words by which addresses and street names are compared. `12bis` is `12` and `bis`. */
export function listAddressWords(text: string): string[] {
  const spacedText = text.replace(/\b[dl]['’]| à |[°º{}]/gi, ' ');
  return normalizeSearchText(spacedText)
    .replace(/^c /, 'calle ')
    .replace(/^(\d+ )?r /, '$1rue ')
    .replace(/\B(?:straat|strasse|str)\b/g, ' str')
    .split(/ |(?<=\d)(?=\p{L})|(?<=\p{L})(?=\d)/u)
    .filter((word) => word !== '' && !IGNORED_WORDS.has(word))
    .map((word) => CANONICAL_WORDS.get(word) ?? word);
}

export function containsSequence(words: string[], sequence: string[]): boolean {
  return ` ${words.join(' ')} `.includes(` ${sequence.join(' ')} `);
}
