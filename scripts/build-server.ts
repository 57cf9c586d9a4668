import { readFile, rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { fileURLToPath } from 'node:url';
import { build, type Metafile } from 'esbuild';

const root = new URL('../', import.meta.url);
const output = new URL('server/dist/bin/', root);

/**
 * Bundles the command line as server/dist/bin/main.js, with each worker beside it. Packages stay outside
 * the bundle, because several of them load files of their own at run time.
 */
export async function buildServer(): Promise<void> {
  await rm(output, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(root),
    entryPoints: ['server/src/cli/main.ts', 'server/src/**/*.worker.ts'],
    entryNames: '[name]',
    outdir: fileURLToPath(output),
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    packages: 'external',
    alias: { '@hypno/contract': './contract/src' },
    metafile: true,
  });
  await checkDependencies(metafile);
}

/** A development dependency would load in a checkout and be missing from an installed package. */
async function checkDependencies({ outputs }: Metafile): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(new URL('package.json', root), 'utf8'));
  const declared = (path: string): boolean =>
    isBuiltin(path) || Object.keys(dependencies).some((name) => `${path}/`.startsWith(`${name}/`));
  const undeclared = Object.values(outputs)
    .flatMap(({ imports }) => imports)
    .find(({ external, path }) => external && !declared(path));
  if (undeclared) {
    throw new Error(`The server imports ${undeclared.path}, which is not among package.json's dependencies.`);
  }
}
