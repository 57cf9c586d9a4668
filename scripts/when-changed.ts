import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const DERIVED = new Set(['node_modules', 'dist', 'generated', '.cache', '.expo', 'ios', 'android']);

function filesIn(target: string): string[] {
  if (!statSync(target).isDirectory()) return [target];
  const entries = readdirSync(target).filter((name) => !DERIVED.has(name) && !/\.test\.tsx?$/.test(name));
  return entries.sort().flatMap((name) => filesIn(path.join(target, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Runs `make` unless `output` is there, and was made from the inputs as they are now. */
export async function whenChanged(inputs: string[], output: string, make: () => unknown): Promise<void> {
  const stamp = path.join('.cache', 'made', output.replaceAll('/', '-'));
  const current = fingerprint(inputs);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, '');
  await make();
  writeFileSync(stamp, current);
}
