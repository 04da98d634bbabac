/** One MTEXT group holds at most 250 characters. */
const MAX_LINE_LENGTH = 240;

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
  const lines = [''];
  for (const character of text.replace(/[\u0000-\u001f]+/g, ' ')) {
    if (lines[lines.length - 1].length >= MAX_LINE_LENGTH) {
      lines.push('');
    }
    lines[lines.length - 1] += escapeCharacter(character);
  }
  return lines;
}
