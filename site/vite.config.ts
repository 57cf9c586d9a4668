import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** PDF.js fetches these by name when a document needs them: scans need the decoders in wasm/. */
const pdfResources: Plugin = {
  name: 'pdf-resources',
  writeBundle({ dir = 'dist' }) {
    const library = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
    for (const folder of ['wasm', 'standard_fonts', 'cmaps']) {
      cpSync(join(library, folder), join(dir, 'pdfjs', folder), { recursive: true });
    }
  },
};

export default defineConfig({
  base: '/manage/',
  plugins: [react(), pdfResources],
  build: { chunkSizeWarningLimit: 1000 },
});
