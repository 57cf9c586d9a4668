import { installBrowser } from './install-browser';
import { npm, npx } from './npm';

await installBrowser();
await npm(['run', 'build']);
await npx(['playwright', 'test', '--project', 'browser', '--grep', 'check \\d+:', ...process.argv.slice(2)]);
