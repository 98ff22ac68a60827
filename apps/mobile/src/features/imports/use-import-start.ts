import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi } from '../../data/app-provider';
import { useLocationBias } from '../location/use-location-bias';
import { isImportCapError, requestImport, type ImportSource } from './import-requests';

export type ReviewOpener = (path: `/review/${string}`) => void;

/** Starts an import and opens its progress. At the monthly cap, it opens the Paywall instead. */
export function useImportStart(openReview: ReviewOpener = (path) => router.push(path)) {
  const api = useApi();
  const near = useLocationBias();
  return useMutation({
    mutationFn: async (source: ImportSource | Promise<ImportSource>) =>
      requestImport(api, await source, near),
    onSuccess: (job) => openReview(`/review/${job.id}`),
    onError(error) {
      if (isImportCapError(error)) router.push('/paywall');
    },
  });
}
