// Expo puts whatever any two routes share into one file that every visitor downloads first. This leaves
// in it only what the first screens use, and has the other routes fetch the rest when they are opened.
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const FIRST_SCREENS = /\.(RootLayout|TabsLayout|FirstScreen|SignInScreen|HomeScreen|TodayScreen)\b/;
const SCRIPTS = '_expo/static/js/web';

/** Metro writes each module as `__d(factory, id, dependencies);`, starting on a line of its own. */
function modulesIn(script) {
  return script.split(/\n(?=__d\()/).map((code) => {
    const [, id, listed] = /\},(\d+),(\[[^[\]]*\]|\{[^{}]*"paths":\{[^{}]*\}\})\);$/m.exec(code) ?? [];
    if (!id) throw new Error(`Metro's output has changed shape, near: ${code.slice(-200)}`);
    const { paths = {}, ...dependencies } = { ...JSON.parse(listed) };
    const imports = Object.keys(paths).map(Number);
    return { id: Number(id), code, imports, needs: Object.values(dependencies) };
  });
}

/** Runs in the browser, before Expo installs its loader, which it wraps. */
function loadRestFirst(restUrl, dependentUrls) {
  let load;
  Object.defineProperty(globalThis, '__loadBundleAsync', {
    set(loader) {
      load = loader;
    },
    get: () => (url) => (dependentUrls.includes(url) ? load(restUrl).then(() => load(url)) : load(url)),
  });
}

export async function splitCommon(dist, basePath) {
  const folder = path.join(dist, SCRIPTS);
  const urlOf = (name) => `${basePath}/${SCRIPTS}/${name}`;
  const names = (await readdir(folder)).filter((name) => !name.startsWith('__expo-metro-runtime'));
  const chunks = await Promise.all(
    names.map(async (name) => {
      const script = await readFile(path.join(folder, name), 'utf8');
      return { name, isFirst: FIRST_SCREENS.test(script), modules: modulesIn(script) };
    }),
  );
  const common = chunks.find(({ name }) => name.startsWith('__common'));
  const routes = chunks.filter((chunk) => chunk !== common && !chunk.name.startsWith('entry'));

  const rest = new Map(common.modules.map((module) => [module.id, module]));
  const first = [];
  const keep = (id) => {
    const module = rest.get(id);
    if (!module) return;
    rest.delete(id);
    first.push(module);
    module.needs.forEach(keep);
  };
  for (const { modules } of routes.filter(({ isFirst }) => isFirst))
    modules.flatMap(({ needs }) => needs).forEach(keep);
  // What is imported on demand and has no file of its own is expected to be there already.
  for (const { modules } of chunks) modules.flatMap(({ imports }) => imports).forEach(keep);

  const save = async (stem, parts) => {
    const script = parts.join('\n');
    const name = `${stem}-${createHash('md5').update(script).digest('hex')}.js`;
    await writeFile(path.join(folder, name), script);
    return name;
  };
  const codeOf = (modules) => [...modules].map(({ code }) => code);
  const restName = await save('__rest', codeOf(rest.values()));
  const dependents = routes.filter(({ modules }) =>
    modules.some(({ needs }) => needs.some((id) => rest.has(id))),
  );
  const settings = JSON.stringify([urlOf(restName), dependents.map(({ name }) => urlOf(name))]);
  const firstName = await save('__first', [
    `(${loadRestFirst})(...${settings});`,
    ...codeOf(first),
    // A route that is already defined is drawn at once, where one that must be fetched suspends for 300 ms.
    ...routes.filter(({ isFirst }) => isFirst).flatMap(({ modules }) => codeOf(modules)),
  ]);

  const page = path.join(dist, 'index.html');
  await writeFile(page, (await readFile(page, 'utf8')).replace(common.name, firstName));
  await rm(path.join(folder, common.name));
}
