import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** A folder that the system neither purges, as it does the cache, nor copies to iCloud. */
export async function privateFolder(name: string): Promise<Directory> {
  const folder = new Directory(Paths.document, name);
  if (folder.exists) return folder;
  folder.create();
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
  return folder;
}
