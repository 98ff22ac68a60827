import type { LinkKind, OwnedList } from '@restaurant-list/core/sharing';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../data/app-provider';
import { useUser } from '../../data/collection-hooks';
import { OFFLINE_MESSAGE, useIsOnline } from '../../data/connectivity';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Sheet } from '../../ui/sheet';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { DisplayNameForm } from './display-name-form';
import { LinkActions } from './link-actions';
import { RevokeLinkDialog } from './revoke-link-dialog';
import { useSharingRequest } from './use-sharing-request';

const LINK_KINDS = {
  share: {
    title: 'Share list',
    description:
      'Anyone with this link can see the places and follow the list. Your notes and visits stay private.',
    path: '/s',
    tokenField: 'shareToken',
  },
  invite: {
    title: 'Invite people',
    description: 'Anyone with this link can join the list and add places, without Premium.',
    path: '/join',
    tokenField: 'inviteToken',
  },
} as const;

interface LinkProps {
  list: OwnedList;
  kind: LinkKind;
}

export function LinkSheet({ list, kind, onClose }: LinkProps & { onClose: () => void }) {
  return (
    <Sheet title={LINK_KINDS[kind].title} onClose={onClose}>
      <LinkSheetContent list={list} kind={kind} />
    </Sheet>
  );
}

function LinkSheetContent({ list, kind }: LinkProps) {
  const { apiUrl } = useServices();
  const { displayName } = useUser();
  const isOnline = useIsOnline();
  const [isRevoking, setIsRevoking] = useState(false);
  const { description, path, tokenField } = LINK_KINDS[kind];
  const token = list[tokenField];

  if (!isOnline) {
    return (
      <EmptyState glyph={WifiOff} title={OFFLINE_MESSAGE} message="Connect to get the link." />
    );
  }
  if (!displayName) return <DisplayNameForm submitLabel="Continue" />;
  if (!token) return <LinkCreation list={list} kind={kind} />;
  return (
    <>
      <Text color="secondaryText">{description}</Text>
      <LinkActions
        title={list.name}
        url={`${apiUrl}${path}/${token}`}
        onRevoke={() => setIsRevoking(true)}
      />
      {isRevoking && (
        <RevokeLinkDialog list={list} kind={kind} onClose={() => setIsRevoking(false)} />
      )}
    </>
  );
}

/** Requests the list's first link on mount. The token arrives with the next sync. */
function LinkCreation({ list, kind }: LinkProps) {
  const { mutate, isError } = useSharingRequest();
  const createLink = useCallback(
    () => mutate({ method: 'POST', path: `/lists/${list.id}/links/${kind}` }),
    [mutate, list.id, kind],
  );
  useEffect(createLink, [createLink]);

  return isError ? <Button label="Try again" onPress={createLink} /> : <Spinner size="large" />;
}
