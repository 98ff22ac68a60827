import { z } from 'zod';
import type { Api } from '../http/api';
import { NotFoundError } from '../http/errors';
import type { AppleServices } from './services';

const siteAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ '/': z.string() })) }),
    ),
  }),
});

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

/** Serves the files that let iOS and Android open share and invite links in the app. */
export function registerAssociationRoutes(api: Api, { iosApp, androidApp }: AppleServices): void {
  api.get(
    '/.well-known/apple-app-site-association',
    { config: { isPublic: true }, schema: { response: { 200: siteAssociationSchema } } },
    () => {
      if (!iosApp) throw new NotFoundError('Universal links are not set up on this server');
      const appIDs = [`${iosApp.teamId}.${iosApp.bundleId}`];
      const components = [{ '/': '/s/*' }, { '/': '/join/*' }];
      return { applinks: { details: [{ appIDs, components }] } };
    },
  );

  api.get(
    '/.well-known/assetlinks.json',
    { config: { isPublic: true }, schema: { response: { 200: assetLinksSchema } } },
    () => {
      if (!androidApp) throw new NotFoundError('Android app links are not set up on this server');
      const target = {
        namespace: 'android_app',
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.certificateFingerprints,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  );
}
