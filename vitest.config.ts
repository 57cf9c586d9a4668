import { fileURLToPath } from 'node:url';
import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{contract,server,mobile,site}/src/**/*.test.ts'],
          exclude: [...configDefaults.exclude, '**/*.system.test.ts'],
        },
      },
      { extends: true, test: { name: 'system', include: ['server/src/**/*.system.test.ts'] } },
    ],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
