import type { Edit } from '@restaurant-list/core/edit';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSyncEngine } from '../../data/account-provider';
import { UNDO_DURATION_MS, type QueuedMutation } from '../../data/sync/outbox';
import { formatCount } from '../../ui/format';
import { NoticeBar } from './notice-bar';

export function UndoBar({ mutation: { edit, createdAt } }: { mutation: QueuedMutation }) {
  const { undoEdit, endUndo } = useSyncEngine();
  const message = describeDeletion(edit);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(endUndo, Date.parse(createdAt) + UNDO_DURATION_MS - Date.now());
    return () => clearTimeout(timer);
  }, [createdAt, endUndo, message]);

  return <NoticeBar message={message} actionLabel="Undo" onAction={undoEdit} onDismiss={endUndo} />;
}

function describeDeletion(edit: Edit): string {
  switch (edit.type) {
    case 'place.delete':
      return `${formatCount(edit.providerPlaceIds.length, 'place')} deleted`;
    case 'list.removeEntries':
      return `${formatCount(edit.providerPlaceIds.length, 'place')} removed`;
    case 'list.delete':
      return 'List deleted';
    default:
      return 'Visit deleted';
  }
}
