/** Ends `text` with an ellipsis where it is longer than `maxLength`, keeping surrogate pairs whole. */
export function abbreviateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
