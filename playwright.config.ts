import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // A test of a call encodes and decodes two videos, which takes two cores.
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'browser', testIgnore: 'system/**' },
    { name: 'system', testMatch: 'system/**/*.spec.ts' },
  ],
});
