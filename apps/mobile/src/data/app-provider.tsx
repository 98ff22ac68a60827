import type { PlaceSearch } from '@restaurant-list/core/place-search';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createApiClient, type ApiClient } from './api-client';
import type { Services } from './services';
import { createSessionStore, type Session } from './session';
import { retryPendingRevocation } from './session-revocation';
import { loadToken } from './token-store';

interface AppContextValue {
  services: Services;
  api: ApiClient;
  placeSearch: PlaceSearch;
  sessionStore: StoreApi<Session>;
  queryClient: QueryClient;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppProvider({ services, children }: { services: Services; children: ReactNode }) {
  const [value] = useState(() => createContextValue(services));
  useEffect(() => retryPendingRevocation(value.api), [value]);
  return (
    <AppContext value={value}>
      <QueryClientProvider client={value.queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}

function createContextValue(services: Services): AppContextValue {
  const sessionStore = createSessionStore();
  const api = createApiClient({
    apiUrl: services.apiUrl,
    loadToken,
    onSessionExpired: () => void sessionStore.getState().endSession(),
  });
  // An offline mutation fails at once instead of waiting: only the outbox queues writes.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });
  // The next account must not see this one's responses.
  sessionStore.subscribe(() => queryClient.removeQueries());
  return { services, api, placeSearch: services.createPlaceSearch(api), sessionStore, queryClient };
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext requires an AppProvider ancestor');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useApi(): ApiClient {
  return useAppContext().api;
}

export function usePlaceSearch(): PlaceSearch {
  return useAppContext().placeSearch;
}

export function useSession(): Session {
  return useStore(useAppContext().sessionStore);
}
