import type { LinkKind, LinkRevocation, OwnedList } from '@restaurant-list/core/sharing';
import type { ButtonProps } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { formatCount } from '../../ui/format';
import { showSuccessToast } from '../../ui/toast';
import { useSharingRequest } from './use-sharing-request';

const EXPLANATION = 'The current link stops working, and you get a new one.';

interface RevokeLinkDialogProps {
  list: OwnedList;
  kind: LinkKind;
  onClose: () => void;
}

export function RevokeLinkDialog({ list, kind, onClose }: RevokeLinkDialogProps) {
  const revocation = useSharingRequest(() => {
    onClose();
    showSuccessToast('Link revoked');
  });

  function buildAction(label: string, variant: ButtonProps['variant'], body: LinkRevocation) {
    const path = `/lists/${list.id}/links/${kind}/revoke`;
    const onPress = () => revocation.mutate({ method: 'POST', path, body });
    return { label, variant, isDisabled: revocation.isPending, onPress };
  }

  if (kind === 'invite' || list.followerCount === 0) {
    return (
      <Dialog
        title="Revoke this link?"
        message={EXPLANATION}
        actions={[buildAction('Revoke', 'destructive', { removeFollowers: false })]}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Revoke this link?"
      message={`${EXPLANATION} Should your ${formatCount(list.followerCount, 'follower')} keep the list?`}
      actions={[
        buildAction('Revoke, keep followers', 'secondary', { removeFollowers: false }),
        buildAction('Revoke, remove followers', 'destructive', { removeFollowers: true }),
      ]}
      onCancel={onClose}
    />
  );
}
