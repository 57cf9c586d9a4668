import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { readPdfFields } from './read-fields';

parentPort?.postMessage(await readPdfFields(await readFile(workerData as string)));
