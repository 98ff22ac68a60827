import { finished } from 'node:stream/promises';
import PQueue from 'p-queue';
import type { Api } from './api';

export const MAX_PARALLEL_WRITES_PER_USER = 4;

/**
 * Makes a user's further writes wait, with their bodies unread. Otherwise one account could hold
 * every database connection waiting for its own lock, or gigabytes of uploads.
 */
export function registerWriteQueue(api: Api): void {
  const queuesByUserId = new Map<string, PQueue>();

  function createQueue(userId: string): PQueue {
    const queue = new PQueue({ concurrency: MAX_PARALLEL_WRITES_PER_USER });
    queuesByUserId.set(userId, queue);
    return queue.on('idle', () => queuesByUserId.delete(userId));
  }

  api.addHook('preParsing', (request, reply, _payload, continueRequest) => {
    if (request.method === 'GET' || request.routeOptions.config.isPublic) return continueRequest();

    const { userId } = request.session;
    // `finished` rejects when the client disconnects, which also frees the slot.
    const responseEnd = Promise.allSettled([finished(reply.raw)]);
    void (queuesByUserId.get(userId) ?? createQueue(userId)).add(() => {
      if (!reply.raw.destroyed) continueRequest();
      return responseEnd;
    });
  });
}
