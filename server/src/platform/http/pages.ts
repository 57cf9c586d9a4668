import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { APP_BUILD_DIR, SITE_BUILD_DIR } from '../paths';
import type { Api } from './api';

const FINGERPRINTED = /[\\/](_expo|assets)[\\/]/;

/** Serves the app's browser build and the website. Each is one page that routes for itself. */
export async function servePages(app: Api): Promise<void> {
  for (const [prefix, root] of [
    ['/app', APP_BUILD_DIR],
    ['/manage', SITE_BUILD_DIR],
  ] as const) {
    await app.register(
      async (pages) => {
        await pages.register(fastifyStatic, {
          root,
          preCompressed: true,
          cacheControl: false,
          setHeaders(response, file) {
            const lasting = FINGERPRINTED.test(file.slice(root.length));
            response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
          },
        });
        pages.setNotFoundHandler((request, reply) =>
          path.posix.extname(request.url.replace(/\?.*/, '')) || request.method !== 'GET'
            ? reply.status(404).send({ code: 'not_found', message: 'There is no such file.' })
            : reply.status(200).sendFile('index.html'),
        );
      },
      { prefix },
    );
  }
}
