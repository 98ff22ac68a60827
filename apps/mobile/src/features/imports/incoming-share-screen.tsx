import { Redirect, router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { getErrorMessage } from '../../data/error-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ImportProgress } from './import-progress';
import {
  loadImportSource,
  loadPendingShares,
  removePendingShare,
  type PendingShare,
} from './pending-shares';
import { useImportStart } from './use-import-start';

export function IncomingShareScreen({ requestId }: { requestId: string }) {
  const user = useUser();
  const [share] = useState(() =>
    loadPendingShares(user.id).find((item) => item.requestId === requestId),
  );
  if (!share) return <Redirect href="/import" />;
  return (
    <Screen title="Import">
      <ShareSubmission share={share} />
    </Screen>
  );
}

function ShareSubmission({ share }: { share: PendingShare }) {
  const { mutate: startImport, error } = useImportStart((reviewPath) => {
    removePendingShare(share);
    router.replace(reviewPath);
  });
  useEffect(() => startImport(loadImportSource(share)), [startImport, share]);

  function discardShare() {
    removePendingShare(share);
    router.dismissTo('/');
  }

  if (!error) return <ImportProgress kind="social" status="queued" />;
  return (
    <EmptyState
      glyph={Inbox}
      title={getErrorMessage(error)}
      message="What you shared is kept under Import, so you can finish later."
    >
      <Button label="Try again" onPress={() => startImport(loadImportSource(share))} />
      <Button label="Discard" variant="plain" onPress={discardShare} />
    </EmptyState>
  );
}
