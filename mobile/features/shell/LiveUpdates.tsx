import { useEffect, useRef } from "react";

import { refreshAccountData } from "@/api/queryClient";
import { connectSocket, disconnectSocket } from "@/api/socket";
import { useTransactionEvents } from "@/features/payment/useTransactionEvents";
import { useSocketEvent } from "@/hooks/useSocketEvent";

/** Keeps the socket connected while the user is signed in, and the cache current. */
export function LiveUpdates(): null {
  const hasConnectedRef = useRef(false);

  useEffect(() => {
    connectSocket();
    return disconnectSocket;
  }, []);

  useTransactionEvents();
  useSocketEvent("schedule:updated", () => void refreshAccountData());
  useSocketEvent("connect", () => {
    // Events that were sent while the socket was down are not replayed.
    if (hasConnectedRef.current) void refreshAccountData();
    hasConnectedRef.current = true;
  });
  return null;
}
