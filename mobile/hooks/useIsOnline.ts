import { useStore } from "zustand";

import { connectivityStore, selectIsOnline } from "@/api/connectivity";

/** False without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(connectivityStore, selectIsOnline);
}
