import { unfinishedImportsSchema, type UnfinishedImport } from '@restaurant-list/core/import-job';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../data/app-provider';
import { useUser } from '../../data/collection-hooks';
import { getErrorMessage } from '../../data/error-message';
import { Dialog } from '../../ui/dialog';
import { formatCount } from '../../ui/format';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { showErrorToast } from '../../ui/toast';
import { loadPendingShares } from './pending-shares';
import { UNFINISHED_IMPORTS_QUERY_KEY } from './query-keys';

/** Lists reviews to resume, and shares that have not reached the server. */
export function UnfinishedImports() {
  const api = useApi();
  const user = useUser();
  const [jobIdToDiscard, setJobIdToDiscard] = useState<string>();
  const { data, refetch } = useQuery({
    queryKey: UNFINISHED_IMPORTS_QUERY_KEY,
    queryFn: () => api.requestJson({ path: '/imports', schema: unfinishedImportsSchema }),
    // Fetches again on each return from a review.
    enabled: useIsFocused(),
  });
  const discard = useMutation({
    mutationFn: (id: string) => api.requestText({ method: 'DELETE', path: `/imports/${id}` }),
    onSuccess: () => refetch(),
    onError: (error) => showErrorToast("Couldn't discard", getErrorMessage(error)),
    onSettled: () => setJobIdToDiscard(undefined),
  });
  const jobs = data?.imports ?? [];
  const shares = loadPendingShares(user.id);
  if (jobs.length === 0 && shares.length === 0) return null;

  return (
    <>
      <Section title="Unfinished">
        {shares.map(({ requestId, text }) => (
          <Row
            key={requestId}
            title={text || 'Screenshots'}
            subtitle="Shared, not imported yet"
            hasChevron
            onPress={() => router.push(`/incoming/${requestId}`)}
          />
        ))}
        {jobs.map((job) => (
          <UnfinishedJobRow key={job.id} job={job} onDiscard={() => setJobIdToDiscard(job.id)} />
        ))}
      </Section>
      {jobIdToDiscard !== undefined && (
        <Dialog
          title="Discard this import?"
          message="Its places won't be added."
          actions={[
            {
              label: 'Discard',
              variant: 'destructive',
              isLoading: discard.isPending,
              onPress: () => discard.mutate(jobIdToDiscard),
            },
          ]}
          onCancel={() => setJobIdToDiscard(undefined)}
        />
      )}
    </>
  );
}

function UnfinishedJobRow({ job, onDiscard }: { job: UnfinishedImport; onDiscard: () => void }) {
  const { id, kind, input, status, candidateCount } = job;
  return (
    <View style={styles.job}>
      <View style={styles.link}>
        <Row
          title={kind === 'screenshot' ? 'Screenshots' : input.replace(/\s+/g, ' ')}
          subtitle={
            status === 'review'
              ? `${formatCount(candidateCount, 'place')} to review`
              : 'In progress'
          }
          onPress={() => router.push(`/review/${id}`)}
        />
      </View>
      <IconButton label="Discard import" glyph={X} color="secondaryText" onPress={onDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  job: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
