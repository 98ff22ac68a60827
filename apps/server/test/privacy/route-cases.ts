import { SYNC_PROTOCOL_VERSION } from '@restaurant-list/core/sync';
import sharp from 'sharp';
import type { RouteCase, RouteRequest } from './route-request';
import { buildMarker, type Actor, type ResultsByRole, type Scenario } from './scenario';

const allowEveryone = (status: number) => ({ others: status });
const allowSignedIn = (status: number) => ({ others: status, signedOut: 401 });
const allowOwner = (status: number) => ({ owner: status, others: 404, signedOut: 401 });

/** Everyone but the stranger holds the share link. */
function buildShareRequest({ role }: Actor, { tokens }: Scenario): RouteRequest {
  return { params: { token: role === 'stranger' ? 'unknown-token' : tokens.share } };
}

function buildInviteRequest(
  { role }: Actor,
  { tokens, revokedInviteToken }: Scenario,
): RouteRequest {
  const tokensByRole: ResultsByRole<string> = {
    stranger: 'unknown-token',
    removedMember: revokedInviteToken,
    follower: tokens.share,
    others: tokens.invite,
  };
  return { params: { token: tokensByRole[role] ?? tokensByRole.others } };
}

function buildCsvFile({ role }: Actor) {
  const text = `name,lat,lng,note\nMare,40.85,14.27,${buildMarker(role, 'note')}`;
  return new File([text], `${buildMarker(role, 'file')}.csv`);
}

function buildUploadRequest(file: File): RouteRequest {
  const body = new FormData();
  body.append('timeZone', 'UTC');
  body.append('file', file);
  return { body };
}

export const ROUTE_CASES: Record<string, RouteCase> = {
  'GET /health': { expected: allowEveryone(200) },
  'GET /openapi.json': { expected: allowEveryone(200) },
  'GET /map-styles/:colorScheme': {
    buildRequest: () => ({ params: { colorScheme: 'light' } }),
    expected: allowEveryone(302),
  },
  'GET /.well-known/apple-app-site-association': { expected: allowEveryone(200) },
  // The test server has no Android app.
  'GET /.well-known/assetlinks.json': { expected: allowEveryone(404) },

  'POST /auth/otp/request': {
    buildRequest: ({ email }) => ({ body: { email } }),
    expected: allowEveryone(204),
  },
  'POST /auth/otp': {
    buildRequest: (_actor, { actors }) => ({
      body: { email: actors.owner.email, code: '00000000' },
    }),
    expected: allowEveryone(401),
  },
  'POST /auth/apple': {
    buildRequest: async (_actor, { server }) => ({
      body: await server.apple.appleId.createCredential(),
    }),
    expected: allowEveryone(200),
  },
  'POST /auth/apple/join': {
    buildRequest: () => ({ body: { joinToken: 'unknown-token', code: '00000000' } }),
    expected: allowEveryone(401),
  },
  'DELETE /auth/session': { expected: allowSignedIn(204) },
  'GET /me': { expected: allowSignedIn(200) },
  'DELETE /me': { expected: allowSignedIn(200) },

  'POST /subscriptions/verify': {
    async buildRequest(_actor, { server, actors }) {
      const { appStore } = server.apple;
      const transaction = appStore.buildTransaction({ appAccountToken: actors.member.id });
      return { body: { signedTransaction: await appStore.signTransaction(transaction) } };
    },
    expected: { member: 200, others: 409, signedOut: 401 },
  },
  'POST /subscriptions/notifications': {
    buildRequest: () => ({ body: { signedPayload: 'unsigned' } }),
    expected: allowEveryone(400),
  },

  'GET /places/search': {
    buildRequest: () => ({ query: { q: 'Sole' } }),
    expected: allowSignedIn(200),
  },
  'GET /places/neighbourhood': {
    buildRequest: () => ({ query: { lat: '41.9', lng: '12.49' } }),
    expected: allowSignedIn(200),
  },
  'POST /sync': {
    buildRequest: (_actor, { actors }) => ({
      body: {
        protocolVersion: SYNC_PROTOCOL_VERSION,
        userId: actors.owner.id,
        mutations: [],
        listCursors: {},
      },
    }),
    expected: { owner: 200, others: 401 },
  },
  'GET /exports/geojson': { expected: allowSignedIn(200) },
  'GET /exports/csv': { expected: allowSignedIn(200) },

  'POST /imports': {
    buildRequest: ({ role }) => ({
      body: { kind: 'social', input: buildMarker(role, 'caption'), timeZone: 'UTC' },
    }),
    expected: allowSignedIn(200),
  },
  'POST /imports/file': {
    buildRequest: (actor) => buildUploadRequest(buildCsvFile(actor)),
    expected: allowSignedIn(200),
  },
  'POST /imports/screenshot': {
    async buildRequest({ role }) {
      const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });
      const bytes = new Uint8Array(await image.png().toBuffer());
      return buildUploadRequest(new File([bytes], `${buildMarker(role, 'file')}.png`));
    },
    expected: allowSignedIn(200),
  },
  'GET /imports': { expected: allowSignedIn(200) },
  'GET /imports/:id': { expected: allowOwner(200) },
  'DELETE /imports/:id': { expected: allowSignedIn(204) },
  'POST /imports/:id/confirm': { buildRequest: () => ({ body: {} }), expected: allowOwner(200) },
  'POST /imports/:id/page': {
    buildRequest: () => ({ body: { html: '' } }),
    expected: allowOwner(200),
  },

  'GET /shares/:token': {
    buildRequest: buildShareRequest,
    expected: { ...allowSignedIn(200), stranger: 404 },
  },
  'POST /shares/:token/follow': {
    buildRequest: buildShareRequest,
    expected: { ...allowSignedIn(204), stranger: 404 },
  },
  'GET /invites/:token': {
    buildRequest: buildInviteRequest,
    expected: { ...allowOwner(200), member: 200, linkHolder: 200 },
  },
  'POST /invites/:token/join': {
    buildRequest: buildInviteRequest,
    expected: { ...allowOwner(204), member: 204, linkHolder: 204 },
  },
  'POST /lists/:listId/links/:kind': {
    buildRequest: () => ({ params: { kind: 'invite' } }),
    expected: allowOwner(200),
  },
  'POST /lists/:listId/links/:kind/revoke': {
    buildRequest: () => ({ params: { kind: 'share' }, body: { removeFollowers: false } }),
    expected: allowOwner(200),
  },
  'DELETE /lists/:listId/follow': { expected: allowSignedIn(204) },
  'DELETE /lists/:listId/membership': { expected: { member: 204, others: 404, signedOut: 401 } },
  'DELETE /lists/:listId/members/:memberId': {
    buildRequest: (_actor, { actors }) => ({ params: { memberId: actors.member.id } }),
    expected: allowOwner(204),
  },
  'GET /activity': { expected: allowSignedIn(200) },
  'POST /activity/seen': {
    buildRequest: () => ({ body: { until: new Date().toISOString() } }),
    expected: allowSignedIn(204),
  },
  'GET /live': { isWebSocket: true, expected: allowSignedIn(101) },
};
