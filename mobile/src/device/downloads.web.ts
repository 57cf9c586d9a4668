import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('downloads', 'audio');
const objectUrls = new Map<string, string>();

export async function findDownload(mediaKey: string): Promise<string | null> {
  const audio = await get<Blob>(mediaKey, store);
  if (!audio) return null;
  const url = objectUrls.get(mediaKey) ?? URL.createObjectURL(audio);
  objectUrls.set(mediaKey, url);
  return url;
}

export async function saveDownload(
  mediaKey: string,
  url: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  // Unlike fetch, this reports progress and lets the browser keep a long recording out of memory.
  const audio = await new Promise<Blob>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onloadend = () =>
      request.status === 200 ? resolve(request.response) : reject(new Error('The download did not finish.'));
    request.send();
  });
  await set(mediaKey, audio, store);
}

export async function removeDownload(mediaKey: string): Promise<void> {
  objectUrls.delete(mediaKey);
  await del(mediaKey, store);
}

export async function removeAllDownloads(): Promise<void> {
  objectUrls.clear();
  await clear(store);
}
