/** Only a browser can be opened from the demo's front page. */
export async function takeSampleToken(): Promise<string | null> {
  return null;
}
