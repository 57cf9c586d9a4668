import path from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts `server/src/<name>.worker.ts`: from source through tsx, or as its bundle beside this one. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (!import.meta.url.endsWith('.ts')) {
    return new Worker(new URL(`${path.posix.basename(name)}.worker.js`, import.meta.url), options);
  }
  const source = JSON.stringify(new URL(`../${name}.worker.ts`, import.meta.url).href);
  const loader = JSON.stringify(
    new URL('../../../node_modules/tsx/dist/esm/api/index.mjs', import.meta.url).href,
  );
  const script = `import(${loader}).then((tsx) => { tsx.register(); return import(${source}); })`;
  return new Worker(script, { ...options, eval: true, execArgv: [] });
}
