import { sharedListSchema, type SharedList } from '@restaurant-list/core/sharing';
import { Redirect } from 'expo-router';
import { useList } from '../../data/collection-hooks';
import { ListScreen } from '../lists/list-screen';
import { AcceptLinkButton } from './accept-link-button';
import { LinkLanding } from './link-landing';

export function SharedListScreen({ token }: { token: string }) {
  const path = `/shares/${encodeURIComponent(token)}`;
  return (
    <LinkLanding
      title="Shared list"
      path={path}
      schema={sharedListSchema}
      renderScreen={(sharedList) => (
        <SharedListPreview {...sharedList} followPath={`${path}/follow`} />
      )}
    />
  );
}

function SharedListPreview({
  list,
  role,
  entries,
  followPath,
}: SharedList & { followPath: string }) {
  const isSynced = useList(list.id) !== undefined;
  if (isSynced && role !== null) return <Redirect href={`/list/${list.id}`} />;
  return (
    <ListScreen
      header={list}
      entries={entries}
      footer={<AcceptLinkButton label="Follow" path={followPath} listId={list.id} />}
    />
  );
}
