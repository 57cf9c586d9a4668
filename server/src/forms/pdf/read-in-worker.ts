import { once } from 'node:events';
import { SECOND } from '@hypno/contract/time';
import { startWorker } from '../../platform/workers';
import type { PdfReading } from './read-fields';

const TIME_LIMIT = 30 * SECOND;
const TOO_COMPLEX = 'This PDF could not be read within 30 seconds. Print it to a new PDF and upload that.';

/** Parsing is synchronous and a file can make it endless, so it runs on a thread that can be stopped. */
export async function readPdfInWorker(file: string): Promise<PdfReading> {
  const worker = startWorker('forms/pdf/pdf-fields', {
    workerData: file,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
    // pdf-lib prints warnings that quote the file.
    stdout: true,
    stderr: true,
  });
  try {
    const [reading] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT) });
    return reading;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY') return { refusal: TOO_COMPLEX };
    throw error;
  } finally {
    await worker.terminate();
  }
}
