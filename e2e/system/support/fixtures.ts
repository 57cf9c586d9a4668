import { test as base } from '@playwright/test';
import { type Installation, newInstallation } from './installation';
import { type Postgres, startPostgres } from './postgres';
import { startS3 } from './s3';

interface Fixtures {
  /** Makes installations that are removed when the test ends. */
  install: (settings?: Record<string, string>) => Promise<Installation>;
  postgres: Postgres;
  s3: Awaited<ReturnType<typeof startS3>>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its pattern. */
export const test = base.extend<Fixtures>({
  async install({}, use) {
    const made: Installation[] = [];
    await use(async (settings) => {
      const installation = await newInstallation(settings);
      made.push(installation);
      return installation;
    });
    await Promise.all(made.map((installation) => installation.close()));
  },
  async postgres({}, use) {
    const postgres = await startPostgres();
    await use(postgres);
    await postgres.stop();
  },
  async s3({}, use) {
    const s3 = await startS3();
    await use(s3);
    await s3.stop();
  },
});

export { expect } from '@playwright/test';
