import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSyncEngine } from '../../data/account-provider';
import { useApi } from '../../data/app-provider';
import { revokeSession } from '../../data/session-revocation';
import { Dialog } from '../../ui/dialog';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Spinner } from '../../ui/spinner';
import { useEraseAccount } from '../account/use-erase-account';
import { loadPendingShares } from '../imports/pending-shares';

export function SignOutRow() {
  const api = useApi();
  const { store, syncNow } = useSyncEngine();
  const eraseAccount = useEraseAccount();
  const [unsavedCount, setUnsavedCount] = useState(0);

  const signOut = useMutation({ mutationFn: () => revokeSession(api), onSettled: eraseAccount });
  const sendEdits = useMutation({
    async mutationFn() {
      if (store.getState().unsentMutations.length > 0) await syncNow();
    },
    onSettled() {
      const { collection, unsentMutations, refusedTexts } = store.getState();
      const pendingShares = loadPendingShares(collection.user.id);
      const count = unsentMutations.length + refusedTexts.length + pendingShares.length;
      if (count === 0) signOut.mutate();
      else setUnsavedCount(count);
    },
  });

  return (
    <>
      <Row
        title="Sign out"
        titleColor="tint"
        leading={<Icon glyph={LogOut} color="tint" />}
        trailing={(sendEdits.isPending || signOut.isPending) && <Spinner />}
        onPress={sendEdits.mutate}
      />
      {unsavedCount > 0 && (
        <Dialog
          title={`Discard ${formatCount(unsavedCount, 'unsent change')}?`}
          message="Signing out erases anything on this device that hasn't synced."
          actions={[
            {
              label: 'Discard and sign out',
              variant: 'destructive',
              isLoading: signOut.isPending,
              onPress: signOut.mutate,
            },
          ]}
          onCancel={() => setUnsavedCount(0)}
        />
      )}
    </>
  );
}
