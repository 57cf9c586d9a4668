export async function saveJsonFile(name: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download is the user's own file, and the app keeps no copy. */
export function eraseSavedFiles(): void {}
