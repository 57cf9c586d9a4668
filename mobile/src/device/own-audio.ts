import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';
import type { AudioUpload, OwnAudio, UploadReply } from './own-audio-types';
import { privateFolder } from './private-folder';

const FOLDER = 'own-audio';

async function keptFile({ id, fileName }: OwnAudio): Promise<File> {
  // iOS tells formats apart by their extension.
  return new File(await privateFolder(FOLDER), id + (/\.\w+$/.exec(fileName)?.[0] ?? ''));
}

/** Moves a file out of the cache, which the system may empty at any time. */
export async function keepAudio(cacheUri: string, fileName: string): Promise<OwnAudio> {
  const source = new File(cacheUri);
  const audio = { id: randomUUID(), fileName, bytes: source.size };
  await source.move(await keptFile(audio));
  return audio;
}

export async function pickAudio(): Promise<OwnAudio | null> {
  const picked = (await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true })).assets?.[0];
  return picked ? keepAudio(picked.uri, picked.name) : null;
}

export async function ownAudioUri(audio: OwnAudio): Promise<string> {
  return (await keptFile(audio)).uri;
}

export async function uploadAudio(
  audio: OwnAudio,
  { url, token, fields, onProgress }: AudioUpload,
): Promise<UploadReply> {
  return (await keptFile(audio)).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    headers: { Authorization: `Bearer ${token}` },
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}

export async function discardAudio(audio: OwnAudio): Promise<void> {
  const file = await keptFile(audio);
  if (file.exists) file.delete();
}

export async function discardAllAudio(): Promise<void> {
  (await privateFolder(FOLDER)).delete();
}
