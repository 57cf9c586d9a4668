import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { clear, createStore, del, get, set } from 'idb-keyval';
import type { AudioUpload, OwnAudio, UploadReply } from './own-audio-types';

const store = createStore('own-audio', 'audio');

async function keptBlob({ id }: OwnAudio): Promise<Blob> {
  const blob = await get<Blob>(id, store);
  if (!blob) throw new Error('This recording is no longer stored in this browser.');
  return blob;
}

export async function keepAudio(blob: Blob, fileName: string): Promise<OwnAudio> {
  const id = randomUUID();
  await set(id, blob, store);
  return { id, fileName, bytes: blob.size };
}

export async function pickAudio(): Promise<OwnAudio | null> {
  const file = (await getDocumentAsync({ type: 'audio/*', base64: false })).assets?.[0]?.file;
  return file ? keepAudio(file, file.name) : null;
}

export async function ownAudioUri(audio: OwnAudio): Promise<string> {
  return URL.createObjectURL(await keptBlob(audio));
}

export async function uploadAudio(
  audio: OwnAudio,
  { url, token, fields, onProgress }: AudioUpload,
): Promise<UploadReply> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await keptBlob(audio), audio.fileName);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The connection was lost.'));
    request.send(form);
  });
}

export function discardAudio({ id }: OwnAudio): Promise<void> {
  return del(id, store);
}

export function discardAllAudio(): Promise<void> {
  return clear(store);
}
