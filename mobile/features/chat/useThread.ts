import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { ApiError } from "@/api/errors";
import type {
  ChatMessage,
  ThreadReadRequest,
  ThreadReference,
} from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";
import { getSocket } from "@/api/socket";
import { useServices } from "@/context/environment";
import { useCountdown } from "@/hooks/useCountdown";
import { useIsSocketConnected } from "@/hooks/useIsSocketConnected";
import { useSocketEvent } from "@/hooks/useSocketEvent";
import { getServerTime } from "@/utils/clock";

import { removeMessages } from "./outbox";
import { fetchMessages, getThreadQueryKey, trimThreadCache } from "./threadCache";

const TYPING_INDICATOR_MS = 6000;

export function useThread(msisdn: string): UseQueryResult<ChatMessage[]> {
  const { photos } = useServices();
  // Stale at once, so that every reconnection fetches what was missed.
  const thread = useQuery({
    queryKey: getThreadQueryKey(msisdn),
    queryFn: () => fetchMessages({ msisdn }),
    enabled: useIsSocketConnected(),
    staleTime: 0,
  });
  useEffect(() => {
    // A message whose acknowledgement was lost turns up in the history.
    const ownMessages = thread.data?.filter((message) => message.from === "user") ?? [];
    removeMessages(
      ownMessages.map((message) => message.clientId),
      photos,
    );
  }, [thread.data, photos]);
  useEffect(() => () => trimThreadCache(msisdn), [msisdn]);
  return thread;
}

/** Takes the sequence of the oldest message shown. */
export function useOlderMessages(
  msisdn: string,
): UseMutationResult<ChatMessage[], ApiError, number> {
  return useMutation({
    mutationFn: (before: number) => fetchMessages({ msisdn, before }),
    onSuccess: (messages) => void queryClient.setQueryData(getThreadQueryKey(msisdn), messages),
  });
}

/** Marks the thread read while the user can see it. */
export function useReadReceipt(msisdn: string, sequence: number | undefined): void {
  const isFocused = useIsFocused();
  const isConnected = useIsSocketConnected();
  useEffect(() => {
    if (sequence === undefined || !isFocused || !isConnected) return undefined;
    const request: ThreadReadRequest = { msisdn, sequence };
    const sendReceipt = (): void => {
      if (AppState.currentState !== "background") getSocket().emit("thread:read", request);
    };
    sendReceipt();
    const subscription = AppState.addEventListener("change", sendReceipt);
    return () => subscription.remove();
  }, [msisdn, sequence, isFocused, isConnected]);
}

export function useIsAgentTyping(msisdn: string): boolean {
  const [typingUntil, setTypingUntil] = useState<number>();
  useSocketEvent<ThreadReference>("thread:typing", (event) => {
    if (event.msisdn === msisdn) setTypingUntil(getServerTime() + TYPING_INDICATOR_MS);
  });
  useSocketEvent<ChatMessage>("message:new", (message) => {
    if (message.msisdn === msisdn && message.from === "agent") setTypingUntil(undefined);
  });
  return useCountdown(typingUntil) > 0;
}
