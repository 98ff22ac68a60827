import { SECOND_MS } from '@restaurant-list/core/time';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useEraseAccount, useSyncEngine } from '../../data/account-provider';
import { useApi } from '../../data/app-provider';
import { Dialog } from '../../ui/dialog';
import { formatCount } from '../../ui/format';
import { Row } from '../../ui/row';
import { Spinner } from '../../ui/spinner';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

export function SignOutRow() {
  const api = useApi();
  const { store, syncNow } = useSyncEngine();
  const eraseAccount = useEraseAccount();
  const [unsavedCount, setUnsavedCount] = useState(0);

  // The device is wiped even when the server cannot be reached.
  const signOut = useMutation({
    mutationFn: () =>
      api.requestText({ method: 'DELETE', path: '/auth/session', timeoutMs: SIGN_OUT_TIMEOUT_MS }),
    onSettled: eraseAccount,
  });

  const sendEdits = useMutation({
    async mutationFn() {
      if (store.getState().unsentMutations.length > 0) await syncNow();
    },
    onSettled() {
      const { unsentMutations, refusedTexts } = store.getState();
      const count = unsentMutations.length + refusedTexts.length;
      if (count === 0) signOut.mutate();
      else setUnsavedCount(count);
    },
  });

  return (
    <>
      <Row
        title="Sign out"
        titleColor="tint"
        trailing={(sendEdits.isPending || signOut.isPending) && <Spinner />}
        onPress={sendEdits.mutate}
      />
      {unsavedCount > 0 && (
        <Dialog
          title={`Discard ${formatCount(unsavedCount, 'unsent change')}?`}
          message="Signing out erases what hasn't synced from this device. To keep it, stay signed in and reconnect."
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
