import escapeHtml from 'escape-html';

/** HTML or XML in which every inserted text is escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = Markup | string | number | false | null | undefined | MarkupValue[];

/** XML 1.0 cannot represent these characters, even as references. */
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function serializeValue(value: MarkupValue): string {
  if (typeof value === 'string' || typeof value === 'number') {
    return escapeHtml(String(value).replace(FORBIDDEN_CHARACTERS, ''));
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return value ? value.source : '';
}

/**
 * A template tag that escapes strings, inserts `Markup` unchanged, joins arrays and omits false,
 * null and undefined.
 */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  let source = literals[0];
  for (let index = 0; index < values.length; index++) {
    source += serializeValue(values[index]) + literals[index + 1];
  }
  return { source };
}
