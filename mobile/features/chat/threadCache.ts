/** A thread's cached messages: always one run of consecutive sequences, oldest first. */
import type {
  ChatMessage,
  ThreadHistory,
  ThreadHistoryRequest,
} from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";
import { emitEvent } from "@/api/socket";

const MAX_CACHED_MESSAGES = 200;

export function getThreadQueryKey(msisdn: string): [string, string] {
  return ["thread", msisdn];
}

export function mergeMessages(cached: ChatMessage[], incoming: ChatMessage[]): ChatMessage[] {
  const [firstIncoming] = incoming;
  const lastCached = cached.at(-1);
  if (!firstIncoming || !lastCached) return incoming;
  const isAnotherThread = firstIncoming.threadId !== lastCached.threadId;
  // After a gap the older messages are dropped, and paged in again when the user scrolls.
  if (isAnotherThread || firstIncoming.sequence > lastCached.sequence + 1) return incoming;
  const bySequence = new Map(
    [...cached, ...incoming].map((message) => [message.sequence, message]),
  );
  return [...bySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

function getCachedMessages(msisdn: string): ChatMessage[] {
  return queryClient.getQueryData<ChatMessage[]>(getThreadQueryKey(msisdn)) ?? [];
}

/** Fetches the newest page, or the one before `before`, and returns it merged with the cache. */
export async function fetchMessages(request: ThreadHistoryRequest): Promise<ChatMessage[]> {
  const { messages } = await emitEvent<ThreadHistory>("thread:history", request);
  return mergeMessages(getCachedMessages(request.msisdn), messages);
}

export function cacheLiveMessage(message: ChatMessage): void {
  const queryKey = getThreadQueryKey(message.msisdn);
  const messages = mergeMessages(getCachedMessages(message.msisdn), [message]);
  queryClient.setQueryData(queryKey, messages);
  const hasMissedMessages = messages.length === 1 && message.sequence > 1;
  if (hasMissedMessages) void queryClient.invalidateQueries({ queryKey });
}

/** Keeps a long thread small enough to be persisted. */
export function trimThreadCache(msisdn: string): void {
  const messages = getCachedMessages(msisdn);
  if (messages.length > MAX_CACHED_MESSAGES) {
    queryClient.setQueryData(getThreadQueryKey(msisdn), messages.slice(-MAX_CACHED_MESSAGES));
  }
}
