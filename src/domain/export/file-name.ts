const DEFAULT_STEM = 'Merestone';
/** A UTF-8 character has up to 4 bytes, and file systems allow 255 bytes in a name. */
const MAX_STEM_LENGTH = 60;
/** Reserved by a file system or in a `file://` URI, or invisible. */
const UNSAFE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u200b-\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%[\]{}^`]/g;

/** Turns a project name or parcel ID into a file name that is valid on every system. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = Array.from(safeTitle)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || DEFAULT_STEM}.${extension}`;
}
