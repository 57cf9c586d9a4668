import path from 'node:path';
import { fileURLToPath } from 'node:url';

// The bundle, server/dist/bin/, lies as deep as this file, so one path serves both.
const root = fileURLToPath(new URL('../../..', import.meta.url));

export const MIGRATIONS_DIR = path.join(root, 'server/migrations');
export const APP_BUILD_DIR = path.join(root, 'mobile/dist');
export const SITE_BUILD_DIR = path.join(root, 'site/dist');
export const DEPLOY_DIR = path.join(root, 'deploy');
export const DEMO_RECORDINGS_DIR = path.join(root, 'server/demo-recordings');
