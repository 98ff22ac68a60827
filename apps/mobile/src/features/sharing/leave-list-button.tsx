import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { useSharingRequest } from './use-sharing-request';

const ACTIONS_BY_ROLE = {
  follower: {
    label: 'Unfollow',
    question: 'Unfollow this list?',
    message: "You'll need its link to follow it again. Places you saved stay yours.",
    resource: 'follow',
  },
  member: {
    label: 'Leave list',
    question: 'Leave this list?',
    message: "You'll need an invite to join it again. Places you added stay in it.",
    resource: 'membership',
  },
};

interface LeaveListButtonProps {
  listId: string;
  role: keyof typeof ACTIONS_BY_ROLE;
}

export function LeaveListButton({ listId, role }: LeaveListButtonProps) {
  const { label, question, message, resource } = ACTIONS_BY_ROLE[role];
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useSharingRequest(() => router.dismissTo('/my-lists'));

  function leaveList() {
    setIsConfirming(false);
    request.mutate({ method: 'DELETE', path: `/lists/${listId}/${resource}` });
  }

  return (
    <>
      <Button
        label={label}
        variant="secondary"
        isLoading={request.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={question}
          message={message}
          actions={[{ label, variant: 'destructive', onPress: leaveList }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
