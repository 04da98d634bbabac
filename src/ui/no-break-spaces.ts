/** The symbols that the formatters write, and their translations in fixed texts. */
const SPACE_BEFORE_UNIT = /(\d) (?=(?:k?m|ft|mi|ha|ac|[KMG]B|M[ot])\b|%|МБ|к?м(?![а-я]))/g;
const SPACE_AFTER_AXIS_LETTER = /\b([ENXY]) (?=-?\d)/g;

/** Keeps a number on one line with its unit or axis letter, as in `2.5 ha` and `N 180000.00`. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0').replace(SPACE_AFTER_AXIS_LETTER, '$1\u00A0');
}
