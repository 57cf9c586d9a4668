// Builds the app's browser build, the website and the server, skipping each one that is up to date.
import { buildServer } from './build-server';
import { npm } from './npm';
import { whenChanged } from './when-changed';

const common = ['contract', 'package-lock.json'];

await Promise.all([
  whenChanged([...common, 'mobile'], 'mobile/dist', () => npm(['run', 'build', '--workspace', 'mobile'])),
  whenChanged([...common, 'site'], 'site/dist', () => npm(['run', 'build', '--workspace', 'site'])),
  whenChanged([...common, 'server'], 'server/dist', buildServer),
]);
