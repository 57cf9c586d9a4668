import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Hands a JSON file to the share sheet. The chosen app may read it later, so it is not deleted at once. */
export async function saveJsonFile(name: string, json: string): Promise<void> {
  eraseSavedFiles();
  outbox().create();
  const file = new File(outbox(), name);
  file.create();
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export function eraseSavedFiles(): void {
  if (outbox().exists) outbox().delete();
}
