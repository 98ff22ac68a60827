export const UNFINISHED_IMPORTS_QUERY_KEY = ['imports', 'unfinished'];

export function getJobQueryKey(jobId: string) {
  return ['imports', jobId];
}
