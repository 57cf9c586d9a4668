import { startPostgres } from '../e2e/system/support/postgres';
import { npm, npx } from './npm';
import { runStages } from './stages';
import { installSystemPackages } from './system-packages';

async function testApiOnPostgres(): Promise<void> {
  const postgres = await startPostgres({ fsync: 'off', max_connections: 200 });
  try {
    await npx(['vitest', 'run', '--project', 'unit', 'server/'], { TEST_DATABASE_URL: postgres.url });
  } finally {
    await postgres.stop();
  }
}

installSystemPackages();
await npm(['run', 'build']);
await runStages({
  'API on PostgreSQL': testApiOnPostgres,
  'server with system programs': () => npx(['vitest', 'run', '--project', 'system']),
  'networks, faults, phone builds and the package': () => npx(['playwright', 'test', '--project', 'system']),
});
