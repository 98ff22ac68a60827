import { LIVE_UPDATES_PATH } from '@restaurant-list/core/live-updates';
import { selectListAccess } from '../../access/list-access';
import { isSessionActive, type Session } from '../../auth/sessions';
import type { Api } from '../../http/api';
import type { Context } from '../../services';
import { SCOPE_CHANGE_CHANNEL } from '../../sync/scope-notifications';
import { startHeartbeat } from './live-socket';
import { startNotificationListener } from './notification-listener';
import { createSocketHub } from './socket-hub';

export function registerLiveRoutes(
  api: Api,
  {
    database,
    clock,
    settings,
    logger,
  }: Pick<Context, 'database' | 'clock' | 'settings' | 'logger'>,
): void {
  async function loadListIds(session: Session) {
    if (!(await isSessionActive(database, session.id, clock.now()))) return undefined;
    const rows = await database
      .selectFrom(selectListAccess(session.userId))
      .select('listId')
      .execute();
    return rows.map((row) => row.listId);
  }

  const hub = createSocketHub({ logger, loadListIds });
  const listener = startNotificationListener({
    databaseUrl: settings.databaseUrl,
    channel: SCOPE_CHANGE_CHANNEL,
    logger,
    onListening: hub.pokeAll,
    onNotification(payload) {
      const [scopeKind, id = ''] = payload.split(':');
      if (scopeKind === 'user') hub.pokeUser(id);
      if (scopeKind === 'list') hub.pokeList(id);
    },
  });
  api.addHook('onClose', () => listener.stop());

  // The session and Origin checks of every route run before the upgrade.
  api.get(LIVE_UPDATES_PATH, { websocket: true }, (socket, request) => {
    startHeartbeat(socket);
    hub.addSocket(socket, request.session);
  });
}
