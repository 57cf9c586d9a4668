import { MEGABYTE } from '@hypno/contract/limits';
import { SECOND } from '@hypno/contract/time';

const megabytes = (bytes: number): string => `${(bytes / MEGABYTE).toFixed(1)} MB`;

/** Passes a stream through, and shows how much has gone by: on one line in a terminal, else every few seconds. */
export async function* withProgress(
  label: string,
  source: AsyncIterable<Buffer>,
  totalBytes?: number,
): AsyncGenerator<Buffer> {
  const { stderr } = process;
  let bytes = 0;
  let shownAt = Date.now();
  const show = (last: boolean): void => {
    const line = `${label}: ${megabytes(bytes)}${totalBytes ? ` of ${megabytes(totalBytes)}` : ''}`;
    stderr.write(stderr.isTTY ? `\r${line}${last ? '\n' : ''}` : `${line}\n`);
    shownAt = Date.now();
  };
  try {
    for await (const chunk of source) {
      bytes += chunk.length;
      if (Date.now() - shownAt > (stderr.isTTY ? SECOND / 5 : 5 * SECOND)) show(false);
      yield chunk;
    }
  } finally {
    show(true);
  }
}
