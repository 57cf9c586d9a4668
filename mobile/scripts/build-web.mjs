// Builds the app for browsers, as the server serves it from mobile/dist at /app.
import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { splitCommon } from './split-common.mjs';

const BASE_PATH = '/app';
const { resolve } = createRequire(import.meta.url);

execFileSync(
  process.execPath,
  [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', 'dist', '--max-workers', '2'],
  {
    stdio: 'inherit',
    env: { ...process.env, WEB_BASE_PATH: BASE_PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);

await splitCommon('dist', BASE_PATH);

// pdf.js is served as it comes, and fetched only by a form that shows a PDF.
const pdfjs = path.dirname(resolve('pdfjs-dist/package.json'));
for (const part of [
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'wasm',
  'standard_fonts',
  'cmaps',
]) {
  await cp(path.join(pdfjs, part), path.join('dist/pdfjs', path.basename(part)), { recursive: true });
}

// The service worker keeps the app's own files, so that it starts offline. It never sees a record.
await generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['index.html', '_expo/**/*.{js,css}', 'assets/assets/**'],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: 'index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});

const files = await readdir('dist', { recursive: true });
const compress = async (file) =>
  writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file), { level: 9 }));
await Promise.all(
  files.filter((file) => /\.(m?js|css)$/.test(file)).map((file) => compress(path.join('dist', file))),
);
