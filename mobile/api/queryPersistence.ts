/** Persists the query cache per account, so that a launch shows data before any request. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { queryClient } from "./queryClient";

// Android's AsyncStorage cannot read a value over 2 MB.
const MAX_CACHE_LENGTH = 800_000;
const MAX_PERSISTED_PAGES = 3;

type PersistedQuery = PersistedClient["clientState"]["queries"][number];

let openCache: { persister: Persister; stopWriting: () => void } | undefined;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Keeps the first pages of a list, and the data of a query whose last refetch failed. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  let { data } = query.state;
  if (isInfiniteData(data)) {
    data = {
      pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
      pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
    };
  }
  const outcome = { status: "success", error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...outcome, data, isInvalidated: true } };
}

/** Serializes the most recently updated queries that fit. */
function serializeCache(client: PersistedClient): string {
  let length = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (length + queryLength > MAX_CACHE_LENGTH) return false;
      length += queryLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export async function openQueryCache(accountId: string): Promise<void> {
  // A recreated Android activity restores the session again in the same JavaScript runtime.
  openCache?.stopWriting();
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: `navo:queries:${accountId}`,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can arrive after sign-out.
      setItem: (key, value) => (isOpen ? AsyncStorage.setItem(key, value) : undefined),
    },
  });
  // Another app version's cache can have other shapes, and is discarded.
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() =>
    queryClient.clear(),
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
      shouldDehydrateMutation: () => false,
    },
  });
  function stopWriting(): void {
    isOpen = false;
    unsubscribe();
  }
  openCache = { persister, stopWriting };
}

export async function eraseQueryCache(): Promise<void> {
  openCache?.stopWriting();
  await openCache?.persister.removeClient();
  openCache = undefined;
  queryClient.clear();
}
