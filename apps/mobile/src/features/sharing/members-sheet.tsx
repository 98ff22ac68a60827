import type { EditableList } from '@restaurant-list/core/sharing';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { Avatar } from '../../ui/avatar';
import { Dialog } from '../../ui/dialog';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Spinner } from '../../ui/spinner';
import { LeaveListButton } from './leave-list-button';
import { getMemberName, getOwnerAndMembers } from './list-members';
import { useSharingRequest } from './use-sharing-request';

export function MembersSheet({ list, onClose }: { list: EditableList; onClose: () => void }) {
  const user = useUser();
  return (
    <Sheet title="Members" onClose={onClose}>
      <Section footer="Everyone here can add places. Notes and visits stay private.">
        {getOwnerAndMembers(list).map((member) => {
          const name = getMemberName(member, user.id);
          const isOwner = member.id === list.ownerId;
          const isRemovable = list.role === 'owner' && !isOwner;
          return (
            <Row
              key={member.id}
              title={name}
              subtitle={isOwner ? 'Owner' : undefined}
              leading={<Avatar displayName={member.displayName} />}
              trailing={
                isRemovable && (
                  <RemoveMemberButton listId={list.id} memberId={member.id} name={name} />
                )
              }
            />
          );
        })}
      </Section>
      {list.role === 'member' && <LeaveListButton listId={list.id} role="member" />}
    </Sheet>
  );
}

interface RemoveMemberButtonProps {
  listId: string;
  memberId: string;
  name: string;
}

function RemoveMemberButton({ listId, memberId, name }: RemoveMemberButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useSharingRequest();

  function removeMember() {
    setIsConfirming(false);
    removal.mutate({ method: 'DELETE', path: `/lists/${listId}/members/${memberId}` });
  }

  if (removal.isPending) return <Spinner />;
  return (
    <>
      <IconButton
        label={`Remove ${name}`}
        glyph={UserMinus}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Remove ${name}?`}
          message="Places they added stay in the list. The invite link is replaced with a new one."
          actions={[{ label: 'Remove', variant: 'destructive', onPress: removeMember }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
