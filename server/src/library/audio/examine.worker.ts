import { parentPort, workerData } from 'node:worker_threads';
import { examineAudio } from './examine';

const { path, sparePath } = workerData as { path: string; sparePath: string };
parentPort?.postMessage(await examineAudio(path, sparePath));
