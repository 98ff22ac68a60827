import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { z } from 'zod';
import { defineDeviceValue } from '../../data/storage';
import type { ImportSource } from './import-requests';

const pendingShareSchema = z.object({
  requestId: z.uuid(),
  text: z.string(),
  imageCount: z.int(),
});
export type PendingShare = z.infer<typeof pendingShareSchema>;

// Stored until the server has it, so that a share outlasts sign-in, being offline and a restart.
const storedShares = defineDeviceValue('pendingShares', z.array(pendingShareSchema));

export function loadPendingShares(): PendingShare[] {
  return storedShares.load() ?? [];
}

/** Takes over what the system share sheet delivered. Returns undefined when there is nothing. */
export function receiveShare(): PendingShare | undefined {
  const payloads = getSharedPayloads();
  const getValues = (...shareTypes: string[]) =>
    payloads.filter(({ shareType }) => shareTypes.includes(shareType)).map(({ value }) => value);

  const requestId = randomUUID();
  const text = [...new Set(getValues('text', 'url'))].join('\n');
  // An image beside a link is only the link's thumbnail.
  const imageUris = getValues('url').length > 0 ? [] : getValues('image');
  if (!text && imageUris.length === 0) return undefined;

  // The delivered files are readable only until the payloads are cleared.
  for (const [index, uri] of imageUris.entries()) {
    const copy = getImageFile(requestId, index);
    copy.create({ intermediates: true });
    copy.write(new File(uri).bytesSync());
  }
  const share = { requestId, text, imageCount: imageUris.length };
  storedShares.save([share, ...loadPendingShares()]);
  clearSharedPayloads();
  return share;
}

export function removePendingShare({ requestId, imageCount }: PendingShare): void {
  storedShares.save(loadPendingShares().filter((share) => share.requestId !== requestId));
  if (imageCount > 0) getImageDirectory(requestId).delete();
}

export function toImportSource({ requestId, text, imageCount }: PendingShare): ImportSource {
  if (imageCount === 0) return { requestId, text };
  const files = Array.from({ length: imageCount }, (_, index) => getImageFile(requestId, index));
  return { requestId, path: '/imports/screenshot', files };
}

function getImageDirectory(requestId: string): Directory {
  return new Directory(Paths.document, 'shares', requestId);
}

function getImageFile(requestId: string, index: number): File {
  return new File(getImageDirectory(requestId), `screenshot-${index}`);
}
