/** Messages that the server has not acknowledged. They are on disk before anything is sent. */
import { randomUUID } from "expo-crypto";
import { z } from "zod/v3";
import { create } from "zustand";

import { connectivityStore, selectIsOnline } from "@/api/connectivity";
import { convertToApiError } from "@/api/errors";
import { uploadChatPhoto } from "@/api/generated/endpoints";
import {
  type MessageRequest,
  TransactionCategory,
  TransactionDirection,
} from "@/api/generated/endpoints.schemas";
import { emitEvent, getSocket } from "@/api/socket";
import type { PhotoService } from "@/services/photos";
import { getServerTime } from "@/utils/clock";
import { defineStoredValue } from "@/utils/storage";

// A photo takes longer than other requests on a poor network.
const UPLOAD_TIMEOUT_MS = 90_000;

const attachmentSchema = z.object({
  id: z.string(),
  counterparty: z.string(),
  total: z.string(),
  receiptNo: z.string().nullable(),
  category: z.nativeEnum(TransactionCategory),
  direction: z.nativeEnum(TransactionDirection),
});
const outboxMessageSchema = z.object({
  clientId: z.string(),
  msisdn: z.string(),
  createdAt: z.number(),
  state: z.enum(["queued", "sending", "failed"]),
  text: z.string().optional(),
  photo: z.object({ id: z.string(), width: z.number(), height: z.number() }).optional(),
  transaction: attachmentSchema.optional(),
  /** The server's reason, when it refused the message. */
  refusal: z.string().optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
export type MessageContent = Pick<OutboxMessage, "text" | "photo" | "transaction">;

export const storedOutbox = defineStoredValue({
  scope: "account",
  name: "chatOutbox",
  schema: z.array(outboxMessageSchema),
  defaultValue: [],
});

/** The fraction of the one photo that is being uploaded. */
export const useUploadProgress = create<number>(() => 0);

let isFlushing = false;

function updateMessages(
  matches: (message: OutboxMessage) => boolean,
  changes: Partial<OutboxMessage>,
): Promise<void> {
  return storedOutbox.set(
    storedOutbox.get().map((message) => (matches(message) ? { ...message, ...changes } : message)),
  );
}

function updateMessage(clientId: string, changes: Partial<OutboxMessage>): Promise<void> {
  return updateMessages((message) => message.clientId === clientId, changes);
}

export function enqueueMessage(msisdn: string, content: MessageContent): Promise<void> {
  const message = { clientId: randomUUID(), msisdn, createdAt: getServerTime(), state: "queued" };
  return storedOutbox.set([
    ...storedOutbox.get(),
    outboxMessageSchema.parse({ ...message, ...content }),
  ]);
}

export function retryMessage(clientId: string): Promise<void> {
  return updateMessage(clientId, { state: "queued", refusal: undefined });
}

export function removeMessages(clientIds: string[], photos: PhotoService): void {
  const outbox = storedOutbox.get();
  const removedMessages = outbox.filter((message) => clientIds.includes(message.clientId));
  if (removedMessages.length === 0) return;
  void storedOutbox.set(outbox.filter((message) => !removedMessages.includes(message)));
  for (const { photo } of removedMessages) if (photo) photos.deletePhoto(photo.id);
}

/** A message that was being sent when the app was killed may or may not have arrived. */
export function failInterruptedMessages(): Promise<void> {
  return updateMessages((message) => message.state === "sending", { state: "failed" });
}

async function uploadPhoto(msisdn: string, photoId: string, photos: PhotoService): Promise<string> {
  useUploadProgress.setState(0, true);
  const { url } = await uploadChatPhoto(
    { file: await photos.createUploadPart(photoId) },
    { msisdn },
    {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => useUploadProgress.setState(progress, true),
    },
  );
  return url;
}

async function sendMessage(message: OutboxMessage, photos: PhotoService): Promise<void> {
  const { clientId, msisdn, text, photo, transaction } = message;
  await updateMessage(clientId, { state: "sending" });
  let refusal: string | undefined;
  try {
    const imageUrl = photo && (await uploadPhoto(msisdn, photo.id, photos));
    // The outbox is erased at sign-out; the socket may by now be another account's.
    if (!storedOutbox.get().some((item) => item.clientId === clientId)) return;
    const request: MessageRequest = {
      clientId,
      msisdn,
      text,
      imageUrl,
      transactionId: transaction?.id,
    };
    await emitEvent("message:send", request);
  } catch (error) {
    const apiError = convertToApiError(error);
    if (apiError.isRefusal) refusal = apiError.message;
  }
  // `message:ack` arrives before the event's result, and removes the message from the outbox.
  await updateMessage(clientId, { state: "failed", refusal });
}

function findSendableMessage(): OutboxMessage | undefined {
  const isConnected = getSocket().connected && selectIsOnline(connectivityStore.getState());
  return isConnected ? storedOutbox.get().find((message) => message.state === "queued") : undefined;
}

/** Sends the queued messages one at a time, in the order in which they were written. */
export async function flushOutbox(photos: PhotoService): Promise<void> {
  if (isFlushing) return;
  isFlushing = true;
  try {
    for (let message = findSendableMessage(); message; message = findSendableMessage()) {
      await sendMessage(message, photos);
    }
  } finally {
    isFlushing = false;
  }
}
