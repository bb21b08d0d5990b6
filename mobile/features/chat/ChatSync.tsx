import { useEffect } from "react";

import { getGetHomeQueryKey } from "@/api/generated/endpoints";
import type { ChatMessage } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";
import { useServices } from "@/context/environment";
import { useIsSocketConnected } from "@/hooks/useIsSocketConnected";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { useStoredValue } from "@/hooks/useStoredValue";

import { failInterruptedMessages, flushOutbox, removeMessages, storedOutbox } from "./outbox";
import { cacheLiveMessage } from "./threadCache";

function refreshUnreadCount(): void {
  void queryClient.invalidateQueries({ queryKey: getGetHomeQueryKey() });
}

/** Sends the outbox and receives messages, whichever screen is open. */
export function ChatSync(): null {
  const { photos } = useServices();
  const isConnected = useIsSocketConnected();
  const hasQueuedMessages = useStoredValue(storedOutbox).some(
    (message) => message.state === "queued",
  );

  useEffect(() => void failInterruptedMessages(), []);

  useEffect(() => {
    if (isConnected && hasQueuedMessages) void flushOutbox(photos);
  }, [isConnected, hasQueuedMessages, photos]);

  function receiveMessage(message: ChatMessage): void {
    cacheLiveMessage(message);
    if (message.from === "agent") refreshUnreadCount();
    else removeMessages([message.clientId], photos);
  }
  useSocketEvent("message:ack", receiveMessage);
  useSocketEvent("message:new", receiveMessage);
  useSocketEvent("thread:read", refreshUnreadCount);
  return null;
}
