import type { List } from '@restaurant-list/core/list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useUser } from '../../data/collection-hooks';
import { ActionRow } from '../../ui/action-row';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { LeaveListButton } from './leave-list-button';
import { LinkSheet } from './link-sheet';
import { getMemberName, getOwnerAndMembers } from './list-members';
import { MembersSheet } from './members-sheet';

export function ListSharingSection({ list }: { list: List }) {
  const user = useUser();
  const [openSheet, setOpenSheet] = useState<'members' | 'invite'>();
  const closeSheet = () => setOpenSheet(undefined);

  if (list.role === 'follower') return <LeaveListButton listId={list.id} role="follower" />;
  if (!list.isCollaborative) return null;

  const memberNames = getOwnerAndMembers(list).map((member) => getMemberName(member, user.id));
  return (
    <>
      <Section>
        <Row
          title="Members"
          subtitle={memberNames.join(', ')}
          leading={<Icon glyph={Users} color="tint" />}
          hasChevron
          onPress={() => setOpenSheet('members')}
        />
        {list.role === 'owner' && (
          <ActionRow
            title="Invite people"
            glyph={UserPlus}
            onPress={() => setOpenSheet('invite')}
          />
        )}
      </Section>
      {openSheet === 'members' && <MembersSheet list={list} onClose={closeSheet} />}
      {openSheet === 'invite' && list.role === 'owner' && (
        <LinkSheet list={list} kind="invite" onClose={closeSheet} />
      )}
    </>
  );
}
