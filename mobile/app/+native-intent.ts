import { serverUrl } from '@/device/server-url';
import { routeForLink } from '@/shell/links';

export function redirectSystemPath({ path }: { path: string }): string {
  return routeForLink(path, serverUrl);
}
