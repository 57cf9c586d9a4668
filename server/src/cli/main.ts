#!/usr/bin/env node
import { Command } from 'commander';
import { explain } from './explain';

/** A second signal finds no handler, and ends the process at once. */
function closeOnSignal(server: { close(): Promise<void> }): void {
  const signals = ['SIGINT', 'SIGTERM'];
  const stop = (): void => {
    for (const signal of signals) process.off(signal, stop);
    server.close().then(() => process.exit(0), fail);
  };
  for (const signal of signals) process.on(signal, stop);
}

function fail(error: unknown): never {
  console.error(explain(error));
  process.exit(1);
}

const program = new Command('hypnotherapy-practice')
  .description('Video sessions, recordings, booking, forms and messages for a hypnotherapy practice.')
  .showHelpAfterError();

const withSettings = (usage: string, description: string): Command =>
  program
    .command(usage)
    .description(description)
    .option('--settings <file>', 'the settings file (default: practice.env)');

// Each command loads only its own code, so that help and init answer at once.
program
  .command('demo')
  .description('run a sample practice, to try the product')
  .option('--lan', 'let other devices on this network open it, such as a development build on a phone')
  .action(async (options) => closeOnSignal(await (await import('../demo/run-demo')).runDemo(options)));

withSettings('init', 'write the settings for a real practice, with a new key, and a coturn config')
  .argument('<address>', 'the address that people will use, such as practice.example.com')
  .action(async (address, options) => (await import('./init')).init(address, options));

withSettings('serve', 'run a real practice').action(async (options) =>
  closeOnSignal(await (await import('./serve')).serve(options)),
);

withSettings(
  'backup [file]',
  'write every record and file to one encrypted archive; the server may be running',
).action(async (file, options) => (await import('./backup-commands')).backup(file, options));

withSettings('restore <file>', 'fill an empty installation from a backup, on either database')
  .option('--check', 'only check that the backup is whole and that the key fits')
  .action(async (file, options) => (await import('./backup-commands')).restore(file, options));

await program.parseAsync().catch(fail);
