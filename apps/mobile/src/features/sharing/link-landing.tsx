import { ApiError } from '@restaurant-list/core/api-error';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { useApi } from '../../data/app-provider';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { QueryStatus } from './query-status';

interface LinkLandingProps<Content> {
  title: string;
  /** The API path that returns the link's content. */
  path: string;
  schema: z.ZodType<Content>;
  renderScreen: (content: Content) => ReactNode;
}

/** Loads what a link opens, and shows why when there is nothing to render. */
export function LinkLanding<Content>({
  title,
  path,
  schema,
  renderScreen,
}: LinkLandingProps<Content>) {
  const api = useApi();
  const query = useQuery({
    queryKey: [path],
    queryFn: () => api.requestJson({ path, schema }),
    // A revoked link must not show cached content when it is opened again.
    gcTime: 0,
  });

  if (query.error instanceof ApiError && query.error.code === 'not_found') {
    return (
      <Screen title={title}>
        <EmptyState
          glyph={Unlink}
          title={query.error.message}
          message="Ask its owner for a new link."
        >
          <Button label="Go to my lists" onPress={() => router.dismissTo('/my-lists')} />
        </EmptyState>
      </Screen>
    );
  }
  if (query.data) return renderScreen(query.data);
  return (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
}
