import { client, dataOf } from '@/api/client';
import { serverUrl } from '@/device/server-url';

export async function fetchMediaLink(key: string): Promise<{ uri: string; expiresAt: string }> {
  const { path, expiresAt } = await dataOf(client.GET('/media/{key}', { params: { path: { key } } }));
  return { uri: serverUrl + path, expiresAt };
}
