import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await setStringAsync(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
