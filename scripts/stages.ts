/** Runs every stage, so that one run shows all that is wrong, and ends with a line for each. */
export async function runStages(stages: Record<string, () => Promise<unknown>>): Promise<void> {
  const lines: string[] = [];
  for (const [name, stage] of Object.entries(stages)) {
    console.log(`\n== ${name}`);
    const started = performance.now();
    const outcome = await stage().then(
      () => 'ok    ',
      (error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
        return 'FAILED';
      },
    );
    lines.push(`${outcome} ${name} (${Math.round((performance.now() - started) / 1000)} s)`);
  }
  console.log(`\n${lines.join('\n')}`);
}
