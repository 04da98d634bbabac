/** One group holds at most 250 characters, including a last escape and an attribute's key. */
const MAX_LINE_LENGTH = 225;
/** Such as a corner number, which needs no escape. */
const PLAIN_TEXT = /^[\w .-]*$/;

function escapeCharacter(character: string): string {
  if (/[\\{}]/.test(character)) {
    return `\\${character}`;
  }
  // `%` and `^` start the control codes of CAD programs.
  if (/[ -~]/.test(character) && !/[%^]/.test(character)) {
    return character;
  }
  // The escape has four digits, so it cannot name a character above U+FFFF.
  const code = character.length === 1 ? character.charCodeAt(0) : 0xfffd;
  return `\\U+${code.toString(16).toUpperCase().padStart(4, '0')}`;
}

/** Escapes `text` for MTEXT, as one or more ASCII lines that each fit one entity. */
export function encodeMTextLines(text: string): string[] {
  if (text.length <= MAX_LINE_LENGTH && PLAIN_TEXT.test(text)) {
    return [text];
  }
  const lines = [''];
  for (const character of text.replace(/[\u0000-\u001f]+/g, ' ')) {
    if (lines[lines.length - 1].length >= MAX_LINE_LENGTH) {
      lines.push('');
    }
    lines[lines.length - 1] += escapeCharacter(character);
  }
  return lines;
}

/** Reverses the escapes of `encodeMTextLines`, which CAD programs also use in layer names. */
export function decodeDxfText(text: string): string {
  return text.replace(/\\(?:U\+([\da-f]{4})|([\\{}]))/gi, (_escape, code, character) =>
    code ? String.fromCharCode(parseInt(code, 16)) : character,
  );
}

/** The application name of the extended data in which an export describes its entities. */
export const DXF_APPLICATION_NAME = 'MERESTONE';
export const EXTENDED_DATA_GROUPS = { string: 1000, applicationName: 1001 };

/** Extended data strings of the form `key=value`. A long value continues under the same key. */
export function encodeDxfAttributes(
  attributes: Record<string, string | number | null | undefined>,
): string[] {
  return Object.entries(attributes).flatMap(([key, value]) =>
    value === undefined || value === null
      ? []
      : encodeMTextLines(String(value)).map((line) => `${key}=${line}`),
  );
}

export function decodeDxfAttributes(strings: readonly string[]): Partial<Record<string, string>> {
  const valuesByKey = new Map<string, string>();
  for (const text of strings) {
    const [key, ...valueParts] = text.split('=');
    valuesByKey.set(key, (valuesByKey.get(key) ?? '') + decodeDxfText(valueParts.join('=')));
  }
  return Object.fromEntries(valuesByKey);
}
