import { bodyOf, http } from './client';

export async function mediaLink(key: string): Promise<string> {
  return (await bodyOf(http.GET('/media/{key}', { params: { path: { key } } }))).url;
}
