const CANONICAL_DECIMAL = /^-?\d{1,20}(?:\.\d{1,20})?$/;
const PLAIN_NUMBER = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;
/** Groups of three digits with one kind of separator, then an optional fraction. */
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Whether `text` is a number such as `-12.5`, as files usually have it, which `Number` reads. */
export function isCanonicalDecimal(text: string): boolean {
  return CANONICAL_DECIMAL.test(text);
}

/** Replaces the Unicode minus sign and dashes, which word processors substitute for a hyphen. */
export function normalizeMinusSigns(text: string): string {
  return text.replace(/[\u2010-\u2015\u2212]/g, '-');
}

/**
 * Reads a number with a decimal point or comma and optional thousands separators. A single point
 * or comma is the decimal separator, so `1,234` is 1.234. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  if (isCanonicalDecimal(text)) {
    return Number(text);
  }
  const numberText = normalizeMinusSigns(text.trim());
  if (!PLAIN_NUMBER.test(numberText)) {
    return parseGroupedDecimal(numberText);
  }
  const value = Number(numberText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** Reads only a number that has thousands separators, so `1,234` is 1234. */
export function parseGroupedDecimal(text: string): number | null {
  const match = GROUPED_NUMBER.exec(normalizeMinusSigns(text.trim()));
  if (!match) {
    return null;
  }
  const [, integerText, separator, fractionText = '0'] = match;
  const value = Number(`${integerText.split(separator).join('')}.${fractionText}`);
  return Number.isFinite(value) ? value : null;
}
