/** Opening class mode changes the lesson's status, and an import reads a file by its URI. */
const INTERNAL_SEGMENTS = ['class', 'import', 'open'];

function isInternalLink(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { host, pathname, searchParams } = new URL(url);
  const segments = `${host}/${pathname}`.split('/');
  return (
    searchParams.has('uri') ||
    segments.some((segment) => INTERNAL_SEGMENTS.includes(segment) || segment.includes('%'))
  );
}

/** Returns the route for a URL that another app sent: a file ("Open with") or a link. */
export function redirectIncomingUrl(url: string): string {
  if (/^(file|content):/.test(url)) return `/open?uri=${encodeURIComponent(url)}`;
  return isInternalLink(url) ? '/' : url;
}
