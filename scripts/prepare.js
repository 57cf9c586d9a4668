// npm runs this after every install in a checkout, where nothing should be built, and in its temporary
// clone when the package is installed from a git URL, where it is the only chance to build.
import { execFileSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';
import { sep } from 'node:path';

const startedIn = realpathSync(process.env.INIT_CWD ?? '.') + sep;
const installingFromGit =
  process.env.npm_command !== 'pack' && !startedIn.startsWith(realpathSync('.') + sep);

function npm(...args) {
  execFileSync(process.execPath, [process.env.npm_execpath, ...args], {
    stdio: 'inherit',
    env: { ...process.env, npm_config_global: 'false', npm_config_prefix: process.cwd() },
  });
}

if (installingFromGit) {
  // A global install leaves the clone without its build tools.
  if (!existsSync('node_modules/tsx')) npm('ci', '--include=dev');
  npm('run', 'build');
}
