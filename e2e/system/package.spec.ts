import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Browser, expect, test } from '@playwright/test';
import { startMailbox } from '../../server/testing/mailbox';
import { runMainJob } from './support/main-job';
import { openPractice } from './support/practice';
import { freePort, run, startDaemon } from './support/processes';

const CHECKOUT = new URL('../..', import.meta.url);

let folder: string;
test.beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), 'hypno-package-'))));
test.afterEach(() => rm(folder, { recursive: true, force: true }));

async function installAndRunDemo(source: string, browser: Browser) {
  await writeFile(join(folder, 'package.json'), '{}');
  await run('npm', ['install', '--prefix', folder, '--prefer-offline', '--no-audit', source], {
    cwd: folder,
  });
  const program = join(folder, 'node_modules/.bin/hypnotherapy-practice');
  expect((await run(program, ['init', 'practice.example.com'], { cwd: folder })).stdout).toContain(
    'Copy it now',
  );

  const [mailbox, port] = await Promise.all([startMailbox(), freePort()]);
  const url = `http://127.0.0.1:${port}`;
  const env = {
    PATH: process.env.PATH,
    HOME: folder,
    PORT: String(port),
    SMTP_URL: mailbox.url,
    DATA_DIR: join(folder, 'demo'),
  };
  const demo = startDaemon([program, 'demo'], { cwd: folder, env });
  try {
    await demo.until(() => demo.output().includes(`:${port}`));
    for (const page of ['/', '/manage/'])
      expect(await (await fetch(url + page)).text()).toMatch(/^<!doctype html>/i);
    await runMainJob(browser, await openPractice(url, mailbox));
  } finally {
    await demo.stop();
    await mailbox.close();
  }
}

test('installed from npm pack, the demo runs the main job', async ({ browser }) => {
  test.setTimeout(420_000);
  // The build is already there, and other tests are using it.
  const packing = ['pack', '--ignore-scripts', '--json', '--pack-destination', folder];
  const [{ filename, files }] = JSON.parse((await run('npm', packing, { cwd: CHECKOUT })).stdout);
  expect(files.filter(({ path }: { path: string }) => /\.(env|tsx?)$/.test(path))).toEqual([]);
  await installAndRunDemo(join(folder, filename), browser);
});

test('installed from a git URL, it builds itself and the demo runs the main job', async ({ browser }) => {
  test.setTimeout(1_200_000);
  await installAndRunDemo(`git+${CHECKOUT.href}`, browser);
});
