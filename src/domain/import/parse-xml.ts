import { decode, Parser } from 'saxen';
import { AppError } from '../errors/app-error';
import type { Steps } from '../steps';

/** Receives each element by its local name. */
export interface XmlHandler {
  /** Attribute values are as written, with their character references. */
  openElement(name: string, getAttributes: () => Partial<Record<string, string>>): void;
  /** `text` is the trimmed text after the element's last child. */
  closeElement(name: string, text: string, parentName: string | undefined): void;
}

const CHUNK_LENGTH = 32 * 1024;
const START_TAG = /<\w[^<>]*>/g;
const NON_ASCII_ELEMENT_NAME = /<\/?[\w:.-]*[^\0-\x7f][^\s<>]*/g;
const FIVE_DIGIT_REFERENCE = /&#(x[\da-f]{5}|\d{5,6});/gi;

/** Runs a call of an XML parser, whose failures mean that the file is damaged. */
export function runXmlParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('file-damaged', 'text is not well-formed XML', { cause: error });
  }
}

/** Passes `text` to `parseChunk` in pieces that each start at a tag. */
export function* feedXmlChunks(text: string, parseChunk: (chunk: string) => void): Steps<void> {
  let startIndex = 0;
  while (startIndex < text.length) {
    const tagIndex = text.indexOf('<', startIndex + CHUNK_LENGTH);
    const chunk = text.slice(startIndex, tagIndex < 0 ? text.length : tagIndex);
    runXmlParser(() => parseChunk(chunk));
    startIndex += chunk.length;
    yield startIndex / text.length;
  }
}

/** Rewrites the valid XML that saxen rejects: non-ASCII element names, and spaces around `=`. */
function normalizeTags(chunk: string): string {
  const asciiChunk = chunk.replace(NON_ASCII_ELEMENT_NAME, (tagStart) =>
    tagStart.replace(/[^\0-\x7f]/g, '_'),
  );
  return chunk.includes(' =') || chunk.includes('= ')
    ? asciiChunk.replace(START_TAG, (tag) => tag.replace(/\s+/g, ' ').replace(/ ?= ?/g, '='))
    : asciiChunk;
}

/** saxen truncates a character reference to 16 bits. */
function decodeReferences(text: string): string {
  const decodeReference = (_reference: string, code: string): string =>
    String.fromCodePoint(Number(code.replace(/^x/i, '0x')));
  return text.includes('&') ? decode(text.replace(FIVE_DIGIT_REFERENCE, decodeReference)) : text;
}

/** For KML and GPX, whose many small elements saxen reads three times as fast as saxes on Hermes. */
export function* parseXml(xml: string, handler: XmlHandler): Steps<void> {
  const openNames: string[] = [];
  let text = '';
  const parser = new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      handler.openElement(name, getAttributes);
      openNames.push(name);
      text = '';
    })
    .on('text', (value) => (text += decodeReferences(value)))
    .on('cdata', (value) => (text += value))
    .on('closeTag', () => {
      const name = openNames.pop() ?? '';
      handler.closeElement(name, text.trim(), openNames[openNames.length - 1]);
      text = '';
    });
  yield* feedXmlChunks(xml, (chunk) => parser.write(normalizeTags(chunk)));
  runXmlParser(() => parser.end());
}
