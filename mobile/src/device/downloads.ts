import { File } from 'expo-file-system';
import { privateFolder } from './private-folder';

const FOLDER = 'downloads';

/** The address to play a downloaded recording from, or null if it is not on this device. */
export async function findDownload(mediaKey: string): Promise<string | null> {
  const file = new File(await privateFolder(FOLDER), mediaKey);
  return file.exists ? file.uri : null;
}

/** Keeps the whole file or none of it. */
export async function saveDownload(
  mediaKey: string,
  url: string,
  onProgress?: (share: number) => void,
): Promise<void> {
  const folder = await privateFolder(FOLDER);
  // Android leaves a partial file behind, so a download takes its real name only once it is whole.
  const partial = new File(folder, `${mediaKey}.partial`);
  let expectedBytes = 0;
  try {
    await File.downloadFileAsync(url, partial, {
      idempotent: true,
      onProgress({ bytesWritten, totalBytes }) {
        expectedBytes = Math.max(expectedBytes, totalBytes);
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
    if (partial.size < expectedBytes) throw new Error('The download was cut short.');
    await partial.move(new File(folder, mediaKey), { overwrite: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
}

export async function removeDownload(mediaKey: string): Promise<void> {
  const file = new File(await privateFolder(FOLDER), mediaKey);
  if (file.exists) file.delete();
}

export async function removeAllDownloads(): Promise<void> {
  (await privateFolder(FOLDER)).delete();
}
