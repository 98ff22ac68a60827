import { useQuery } from '@tanstack/react-query';

/**
 * Downloads a chunk of the browser app. Unlike with React.lazy, a failure is a state instead of a
 * render error, and the download is retried on reconnection.
 */
export function useLazyModule<Module>(name: string, importModule: () => Promise<Module>) {
  return useQuery({
    queryKey: ['lazy-module', name],
    queryFn: importModule,
    staleTime: Infinity,
    // The service worker or the HTTP cache may answer while offline.
    networkMode: 'offlineFirst',
  });
}
