import { redirectIncomingUrl } from '@/domains/incoming/redirectIncomingUrl';

export function redirectSystemPath({ path }: { path: string }): string {
  return redirectIncomingUrl(path);
}
