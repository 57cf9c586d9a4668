/** Where a link from outside leads. One to any other server must not be taken for one of ours. */
export function routeForLink(link: string, serverUrl: string): string {
  if (!/^https?:/i.test(link)) return link;
  return link.toLowerCase().startsWith(`${serverUrl}/`) ? link.slice(serverUrl.length) : '/another-server';
}
