import { useSyncState } from '../../data/account-provider';
import { RefusedTextNotice } from './refused-text-notice';
import { SyncFailureBar } from './sync-failure-bar';
import { UndoBar } from './undo-bar';

/** Shows the most urgent notice, if any. */
export function SyncNotices() {
  const undoableMutation = useSyncState((state) => state.undoableMutation);
  const refusedTexts = useSyncState((state) => state.refusedTexts);

  if (undoableMutation) return <UndoBar mutation={undoableMutation} />;
  if (refusedTexts.length > 0) return <RefusedTextNotice refusedTexts={refusedTexts} />;
  return <SyncFailureBar />;
}
