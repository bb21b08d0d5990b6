import { useSyncExternalStore } from "react";

import { getSocket } from "@/api/socket";

import { useIsOnline } from "./useIsOnline";

function subscribeToConnection(notify: () => void): () => void {
  const socket = getSocket().on("connect", notify).on("disconnect", notify);
  return () => void socket.off("connect", notify).off("disconnect", notify);
}

/** A socket notices a lost network only after a timeout, so the network's own state counts too. */
export function useIsSocketConnected(): boolean {
  const isConnected = useSyncExternalStore(subscribeToConnection, () => getSocket().connected);
  return useIsOnline() && isConnected;
}
