/** AsyncStorage on iOS gives a value of at least this length a file of its own. */
const MIN_VALUE_LENGTH = 1025;

/**
 * JSON with trailing spaces. On iOS all shorter values share one manifest, which every write of one
 * rewrites whole, and the file of a value that becomes short is deleted before that manifest is saved.
 */
export function serializeValue(value: unknown): string {
  return JSON.stringify(value).padEnd(MIN_VALUE_LENGTH);
}
