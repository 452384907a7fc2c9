/** Opening class mode changes the lesson's status, and an import reads a file by its URI. */
const INTERNAL_PATH_PATTERN = /^(\w+:)?\/*(class|import|open)\b|[?&]uri=/;

/** Returns the route for a URL that another app sent: a file ("Open with") or a link. */
export function redirectIncomingUrl(url: string): string {
  if (/^(file|content):/.test(url)) return `/open?uri=${encodeURIComponent(url)}`;
  return INTERNAL_PATH_PATTERN.test(url) ? '/' : url;
}
