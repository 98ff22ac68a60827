import { accountDeletionSchema } from '@restaurant-list/core/account-deletion';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useApi } from '../../data/app-provider';
import { getErrorMessage } from '../../data/error-message';
import { ActionRow } from '../../ui/action-row';
import { Dialog } from '../../ui/dialog';
import { showErrorToast } from '../../ui/toast';
import { setDeletionNotice } from './deletion-notice';
import { useEraseAccount } from './use-erase-account';

const CONFIRMATION_MESSAGE = [
  "Your places, notes, visits and lists are deleted for good. Places you added to other people's lists stay, without your name.",
  "This doesn't cancel a Premium subscription. Cancel it separately under Manage subscription.",
].join('\n\n');

export function DeleteAccountRow() {
  const api = useApi();
  const eraseAccount = useEraseAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      api.requestJson({ method: 'DELETE', path: '/me', schema: accountDeletionSchema }),
    async onSuccess(result) {
      setDeletionNotice(result);
      await eraseAccount();
    },
    onError(error) {
      setIsConfirming(false);
      showErrorToast("Couldn't delete account", getErrorMessage(error));
    },
  });

  return (
    <>
      <ActionRow
        title="Delete account"
        glyph={Trash}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete your account?"
          message={CONFIRMATION_MESSAGE}
          actions={[
            {
              label: 'Delete account',
              variant: 'destructive',
              isLoading: deletion.isPending,
              onPress: deletion.mutate,
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
