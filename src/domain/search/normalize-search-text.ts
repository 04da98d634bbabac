/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};

/** Lower-cases `text`, removes diacritics and apostrophes, and separates words by one space. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[æđħıłøœßς]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[\s.,;:!?()/"–-]+/g, ' ')
    .trim();
}
