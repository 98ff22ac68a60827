import { setTimeout } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { Session } from '../../auth/sessions';
import type { Logger } from '../../logger';
import { CLOSE_CODES, sendMessage } from './live-socket';
import { SetMultimap } from './set-multimap';

export const MAX_SOCKETS_PER_USER = 20;
const MIN_POKE_INTERVAL_MS = 100;
const MAX_IMMEDIATE_POKE_COUNT = 100;
const JITTER_MS_PER_SOCKET = 2;

interface SocketHubOptions {
  logger: Logger;
  /** Returns the lists that `session` may read, or undefined when it has ended. */
  loadListIds: (session: Session) => Promise<string[] | undefined>;
}

interface Subscriber {
  socket: WebSocket;
  session: Session;
  listIds: Set<string>;
  /** Set while a poke is due. Further changes merge into it. */
  changedListIds?: Set<string>;
  isPoking: boolean;
}

/**
 * Routes changes to the sockets of this instance. Each poke rechecks the session and the user's
 * access first, so no writer has to tell the hub who gained or lost a list.
 */
export function createSocketHub({ logger, loadListIds }: SocketHubOptions) {
  const subscribersByUserId = new SetMultimap<string, Subscriber>();
  const subscribersByListId = new SetMultimap<string, Subscriber>();

  function addSocket(socket: WebSocket, session: Session): void {
    if (subscribersByUserId.get(session.userId).length >= MAX_SOCKETS_PER_USER) {
      return socket.close(CLOSE_CODES.tooManySockets);
    }
    const subscriber: Subscriber = { socket, session, listIds: new Set(), isPoking: false };
    subscribersByUserId.add(session.userId, subscriber);
    socket.on('close', () => {
      subscribersByUserId.delete(session.userId, subscriber);
      replaceSubscriptions(subscriber, new Set());
    });
    // The first poke follows the subscription, so the sync that answers it leaves no gap.
    schedulePoke(subscriber, []);
  }

  /** Returns the ids of the lists that `subscriber` gained or lost. */
  function replaceSubscriptions(subscriber: Subscriber, listIds: Set<string>): string[] {
    const gainedIds = [...listIds].filter((id) => !subscriber.listIds.has(id));
    const lostIds = [...subscriber.listIds].filter((id) => !listIds.has(id));
    for (const id of gainedIds) subscribersByListId.add(id, subscriber);
    for (const id of lostIds) subscribersByListId.delete(id, subscriber);
    subscriber.listIds = listIds;
    return [...gainedIds, ...lostIds];
  }

  function schedulePoke(subscriber: Subscriber, listIds: Iterable<string>, delayMs = 0): void {
    subscriber.changedListIds ??= new Set();
    for (const id of listIds) subscriber.changedListIds.add(id);
    if (subscriber.isPoking) return;

    sendDuePokes(subscriber, delayMs).catch((error: unknown) => {
      logger.warn({ err: error }, 'Closing a socket whose access check failed');
      subscriber.socket.close(CLOSE_CODES.internalError);
    });
  }

  async function sendDuePokes(subscriber: Subscriber, delayMs: number): Promise<void> {
    subscriber.isPoking = true;
    await setTimeout(delayMs, undefined, { ref: false });
    while (subscriber.changedListIds && isOpen(subscriber.socket)) {
      const { changedListIds } = subscriber;
      subscriber.changedListIds = undefined;
      await sendPoke(subscriber, changedListIds);
      await setTimeout(MIN_POKE_INTERVAL_MS);
    }
    subscriber.isPoking = false;
  }

  async function sendPoke(subscriber: Subscriber, changedListIds: Set<string>): Promise<void> {
    const { socket, session } = subscriber;
    const readableListIds = await loadListIds(session);
    if (!isOpen(socket)) return;
    if (!readableListIds) return socket.close(CLOSE_CODES.sessionEnded);

    const gainedOrLostIds = replaceSubscriptions(subscriber, new Set(readableListIds));
    const listIds = [...new Set([...changedListIds, ...gainedOrLostIds])];
    sendMessage(socket, { type: 'poke', listIds });
  }

  function pokeUser(userId: string): void {
    for (const subscriber of subscribersByUserId.get(userId)) schedulePoke(subscriber, []);
  }

  function pokeList(listId: string): void {
    const subscribers = subscribersByListId.get(listId);
    for (const subscriber of subscribers) {
      schedulePoke(subscriber, [listId], getJitterMs(subscribers.length));
    }
  }

  function pokeAll(): void {
    const subscribers = subscribersByUserId.values();
    for (const subscriber of subscribers) {
      schedulePoke(subscriber, subscriber.listIds, getJitterMs(subscribers.length));
    }
  }

  return { addSocket, pokeUser, pokeList, pokeAll };
}

function isOpen(socket: WebSocket): boolean {
  return socket.readyState === socket.OPEN;
}

/** Spreads the pokes of a large audience, because each one causes a sync request. */
function getJitterMs(socketCount: number): number {
  if (socketCount <= MAX_IMMEDIATE_POKE_COUNT) return 0;
  return Math.random() * socketCount * JITTER_MS_PER_SOCKET;
}
