/** Shortens `text` to at most `maxLength` UTF-16 units, with an ellipsis and no split surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\s\uD800-\uDBFF]+$/, '')}…`;
}
