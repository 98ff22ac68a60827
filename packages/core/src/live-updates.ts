import { z } from 'zod';
import { SECOND_MS } from './time';

export const LIVE_UPDATES_PATH = '/live';

/** Shorter than the 60-second idle timeout of common proxies. */
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

/** A poke carries no content. The client answers it by reading through the authorized routes. */
const pokeSchema = z.object({
  type: z.literal('poke'),
  /** Lists that changed, or that the user gained or lost. Empty for a change to private data. */
  listIds: z.array(z.uuid()),
});
export type Poke = z.infer<typeof pokeSchema>;

/** The WebSocket API hides ping frames, so clients detect a dead connection by this message. */
const heartbeatSchema = z.object({ type: z.literal('heartbeat') });

export const liveMessageSchema = z.discriminatedUnion('type', [pokeSchema, heartbeatSchema]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;
