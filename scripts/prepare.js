// npm runs this after every install in a checkout, where nothing should be built, and in its temporary
// clone when the package comes from a git URL, where it is the only chance to build.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const {
  INIT_CWD = '.',
  npm_config_global,
  npm_execpath,
  _PACOTE_NO_PREPARE_: inTemporaryClone,
} = process.env;

// npm would link the clone in place of the package, delete it, and leave a broken command behind.
if (inTemporaryClone && npm_config_global === 'true') {
  console.error(
    'npm cannot build a global package from a git URL. Leave out --global, or run `npm pack <git URL>` and install that file.',
  );
  process.exit(1);
}

if (!(realpathSync(INIT_CWD) + sep).startsWith(realpathSync('.') + sep)) {
  execFileSync(process.execPath, [npm_execpath, 'run', 'build'], { stdio: 'inherit' });
}
