import { installBrowser } from './install-browser';
import { npm, npx } from './npm';
import { runStages } from './stages';

await installBrowser();
await npm(['run', 'generate']);
await runStages({
  'lint and types': () => Promise.all([npm(['run', 'lint']), npm(['run', 'typecheck'])]),
  build: () => npm(['run', 'build']),
  'rules and API': () => npx(['vitest', 'run', '--project', 'unit']),
  'iOS and Android rendering': () => npm(['test', '--workspace', 'mobile']),
  browser: () => npx(['playwright', 'test', '--project', 'browser']),
});
