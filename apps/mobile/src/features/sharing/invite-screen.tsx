import { inviteSchema, type Invite } from '@restaurant-list/core/sharing';
import { Redirect } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useList } from '../../data/collection-hooks';
import { formatCount } from '../../ui/format';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { ListEmoji } from '../lists/list-emoji';
import { AcceptLinkButton } from './accept-link-button';
import { LinkLanding } from './link-landing';

const TITLE = 'Invite';

export function InviteScreen({ token }: { token: string }) {
  const path = `/invites/${encodeURIComponent(token)}`;
  return (
    <LinkLanding
      title={TITLE}
      path={path}
      schema={inviteSchema}
      renderScreen={(invite) => <InvitePreview invite={invite} joinPath={`${path}/join`} />}
    />
  );
}

function InvitePreview({ invite, joinPath }: { invite: Invite; joinPath: string }) {
  const { list, role, entryCount } = invite;
  const isSynced = useList(list.id) !== undefined;
  if (isSynced && (role === 'owner' || role === 'member')) {
    return <Redirect href={`/list/${list.id}`} />;
  }
  return (
    <Screen
      title={TITLE}
      footer={<AcceptLinkButton label="Join list" path={joinPath} listId={list.id} />}
    >
      <ScrollContent>
        <View style={styles.summary}>
          <ListEmoji emoji={list.emoji} size={96} />
          <Text role="heading" variant="title" align="center" style={styles.paragraph}>
            {list.name}
          </Text>
          <Text color="secondaryText" align="center">
            {formatCount(entryCount, 'place')}
          </Text>
          <Text align="center" style={styles.paragraph}>
            {list.ownerName || 'The owner'} invited you to build this list together. Your notes and
            visits stay private.
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  paragraph: { marginTop: spacing.lg },
});
