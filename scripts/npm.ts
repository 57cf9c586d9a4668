import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the npm that started this script, with no shell, which works the same on Windows. */
export async function npm(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const program = process.env.npm_execpath;
  if (!program) throw new Error('Start this script with npm run.');
  const child = spawn(process.execPath, [program, ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`npm ${args.join(' ')} failed.`);
}

/** Runs a program from an installed package. */
export const npx = (args: string[], env?: NodeJS.ProcessEnv): Promise<void> =>
  npm(['exec', '--no', '--', ...args], env);
