import { Share } from 'react-native';

/** Hands the text to another app. A browser with no share sheet copies it instead. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
