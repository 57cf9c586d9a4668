import type { Config } from '../config';
import type { Api } from './api';

const CONTENT_POLICY = [
  "default-src 'self'",
  // PDF.js decodes scanned pages in WebAssembly.
  "script-src 'self' 'wasm-unsafe-eval'",
  // React Native for Web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  // Downloaded recordings, PDFs and signatures are shown from memory.
  "img-src 'self' data: blob:",
  "media-src 'self' blob:",
  "font-src 'self' data: blob:",
  "connect-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  // The app shows the payment sheet in a frame.
  "frame-ancestors 'self'",
].join('; ');

const HEADERS = {
  'content-security-policy': CONTENT_POLICY,
  'cross-origin-resource-policy': 'same-origin',
  'permissions-policy': 'camera=(self), microphone=(self), geolocation=()',
  // Addresses can hold invitation codes and media links.
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

const HTTPS_HEADERS = {
  ...HEADERS,
  'cross-origin-opener-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000',
};

export function addSecurityHeaders(app: Api, { publicUrl }: Config): void {
  const headers = publicUrl.startsWith('https:') ? HTTPS_HEADERS : HEADERS;
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}
