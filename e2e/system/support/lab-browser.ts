import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import type { Namespace } from './namespace';

/** Launches Chromium inside `namespace`, with fake cameras and microphones that the `origins` may use. */
export async function launchBrowserIn(
  namespace: Namespace,
  folder: string,
  origins: string[],
): Promise<Browser> {
  const launcher = join(folder, `chromium-${namespace.name}`);
  await writeFile(launcher, `#!/bin/sh\nexec ${namespace.prefix.join(' ')} chromium "$@"\n`, { mode: 0o755 });
  return chromium.launch({
    executablePath: launcher,
    args: [
      '--use-fake-device-for-media-stream=device-count=3',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      `--unsafely-treat-insecure-origin-as-secure=${origins.join(',')}`,
    ],
  });
}
