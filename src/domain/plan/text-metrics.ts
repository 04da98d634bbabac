import { abbreviateText } from '../format/abbreviate-text';

const NARROW_CHARACTER = /[\s.,:;'|!ijlI]/;
const WIDE_CHARACTER = /[mwMW@%—жмшщыюЖМФШЩЫЮ\u2e80-\uffff]/;

function estimateCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTER.test(character)) {
    return 0.32;
  }
  if (WIDE_CHARACTER.test(character)) {
    return 1;
  }
  return character === character.toLowerCase() ? 0.59 : 0.76;
}

const characterWidthsEm = new Map<string, number>();

/** An upper estimate for sans-serif fonts, whose metrics are unknown when a layout is computed. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    let characterWidthEm = characterWidthsEm.get(character);
    if (characterWidthEm === undefined) {
      characterWidthEm = estimateCharacterWidthEm(character);
      characterWidthsEm.set(character, characterWidthEm);
    }
    widthEm += characterWidthEm;
  }
  return widthEm * fontSize;
}

/**
 * Breaks one paragraph after U+0020 spaces, and inside words that are wider than a line. Joined
 * without a separator, the lines equal `paragraph`.
 */
export function wrapText(paragraph: string, fontSize: number, maxWidth: number): string[] {
  const segments = (paragraph.match(/[^ ]+ *| +/g) ?? []).flatMap((word) =>
    estimateTextWidth(word, fontSize) > maxWidth ? Array.from(word) : [word],
  );
  const lines = [''];
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = estimateTextWidth(segment, fontSize);
    if (lineWidth + segmentWidth > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += segmentWidth;
  }
  return lines;
}

/** Ends `text` with an ellipsis where it is wider than `maxWidth`. */
export function truncateText(text: string, fontSize: number, maxWidth: number): string {
  let truncatedText = text;
  while (truncatedText.length > 1 && estimateTextWidth(truncatedText, fontSize) > maxWidth) {
    truncatedText = abbreviateText(text, truncatedText.length - 1);
  }
  return truncatedText;
}
