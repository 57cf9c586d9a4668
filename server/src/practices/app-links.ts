import type { Api } from '../platform/http/api';
import type { Platform } from '../platform/platform';

/** The two files by which phones learn that this server's invitation links open the app. */
export function appLinkRoutes(app: Api, platform: Platform): void {
  const config = { access: 'public' } as const;

  app.get('/.well-known/apple-app-site-association', { config }, async () => {
    const { phoneApp } = platform.config;
    if (!phoneApp?.appleTeamId) return { applinks: { details: [] } };
    const appIDs = [`${phoneApp.appleTeamId}.${phoneApp.appId}`];
    return { applinks: { details: [{ appIDs, components: [{ '/': '/invite/*' }] }] } };
  });

  app.get('/.well-known/assetlinks.json', { config }, async () => {
    const { phoneApp } = platform.config;
    if (!phoneApp?.androidFingerprints.length) return [];
    const { appId, androidFingerprints } = phoneApp;
    const target = {
      namespace: 'android_app',
      package_name: appId,
      sha256_cert_fingerprints: androidFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
