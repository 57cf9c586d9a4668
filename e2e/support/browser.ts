import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { installedBrowser } from '../../scripts/browser';

/** Three made-up cameras, microphones and speakers, and calls over loopback. */
export const launchOptions = {
  executablePath: installedBrowser(),
  channel: installedBrowser() ? undefined : 'chromium',
  args: [
    '--use-fake-device-for-media-stream=device-count=3',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-features=WebRtcHideLocalIpsWithMdns',
    '--disable-gpu',
    '--disable-quic',
  ],
} satisfies LaunchOptions;

export const phone = {
  viewport: { width: 402, height: 874 },
  permissions: ['camera', 'microphone'],
  timezoneId: 'Europe/London',
  locale: 'en-GB',
  colorScheme: 'dark',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

export const desktop = { ...phone, viewport: { width: 1280, height: 800 } } satisfies BrowserContextOptions;
