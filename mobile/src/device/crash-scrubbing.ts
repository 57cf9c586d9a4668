const FRAME = /^\s+at .+:\d+:\d+\)?$/;

/** An error's kind and where it was thrown. Its message is dropped, as it may quote what someone wrote. */
export function withoutMessage(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('Something other than an error was thrown');
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}
