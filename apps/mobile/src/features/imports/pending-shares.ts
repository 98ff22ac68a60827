import { randomUUID } from 'expo-crypto';
import type { SharePayload } from 'expo-sharing';
import { z } from 'zod';
import { storedSessionUser } from '../../data/session';
import { defineDeviceValue } from '../../data/storage';
import type { ImportSource } from './import-requests';
import { copySharedImages, deleteSharedImages, loadSharedImages } from './shared-images';

const pendingShareSchema = z.object({
  requestId: z.uuid(),
  /** Null for a share that arrived while signed out, which goes to whoever signs in. */
  userId: z.string().nullable(),
  text: z.string(),
  imageMimeTypes: z.array(z.string()),
});
export type PendingShare = z.infer<typeof pendingShareSchema>;

// Stored until the server has it, so that a share survives sign-in, being offline and a restart.
const storedShares = defineDeviceValue('pendingShares', z.array(pendingShareSchema));

/** Stores what the system share sheet delivered. Returns undefined when there is nothing. */
export function savePendingShare(payloads: SharePayload[]): PendingShare | undefined {
  const selectPayloads = (...shareTypes: string[]) =>
    payloads.filter(({ shareType }) => shareTypes.includes(shareType));

  const text = [...new Set(selectPayloads('text', 'url').map(({ value }) => value))].join('\n');
  // An image beside a link is only the link's thumbnail.
  const images = selectPayloads('url').length > 0 ? [] : selectPayloads('image');
  if (!text && images.length === 0) return undefined;

  const share = {
    requestId: randomUUID(),
    userId: storedSessionUser.load()?.id ?? null,
    text,
    imageMimeTypes: images.map(({ mimeType = '' }) => mimeType),
  };
  copySharedImages(
    share.requestId,
    images.map(({ value }) => value),
  );
  storedShares.save([share, ...loadAllShares()]);
  return share;
}

export function loadPendingShares(userId: string): PendingShare[] {
  return loadAllShares().filter((share) => share.userId === null || share.userId === userId);
}

export function removePendingShare({ requestId }: PendingShare): void {
  storedShares.save(loadAllShares().filter((share) => share.requestId !== requestId));
  deleteSharedImages(requestId);
}

export async function loadImportSource({
  requestId,
  text,
  imageMimeTypes,
}: PendingShare): Promise<ImportSource> {
  if (imageMimeTypes.length === 0) return { requestId, text };
  const files = await loadSharedImages(requestId, imageMimeTypes);
  return { requestId, path: '/imports/screenshot', files };
}

function loadAllShares(): PendingShare[] {
  return storedShares.load() ?? [];
}
