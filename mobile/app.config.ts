import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Hypnotherapy',
  slug: 'hypnotherapy-practice',
  version: '0.1.0',
  scheme: 'hypnotherapy',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#111318',
  web: { output: 'single', bundler: 'metro' },
  experiments: { baseUrl: '/app' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }]],
};

export default config;
