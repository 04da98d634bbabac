import { containsSequence, listAddressWords } from './address-words';

/** Keeps the items for which `isMatch` is true, or all of them if it is true for none. */
export function preferMatches<Item>(items: Item[], isMatch: (item: Item) => boolean): Item[] {
  const matches = items.filter(isMatch);
  return matches.length > 0 ? matches : items;
}

export function containsName(text: string, name: string): boolean {
  return containsSequence(listAddressWords(text), listAddressWords(name));
}
