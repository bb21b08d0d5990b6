/** The chat protocol on the fake server's socket: it acknowledges, drops, and echoes replies. */
import type {
  ChatMessage,
  MessageRequest,
  ThreadHistoryRequest,
} from "@/api/generated/endpoints.schemas";

import { getFutureTime, MSISDN } from "./factories";
import { fakeServer } from "./fakeServer";

const PAGE_SIZE = 40;

type SendMode = "acknowledge" | "echo" | "dropMessage" | "dropAcknowledgement" | "refuse";

export function startFakeChatServer() {
  const messages: ChatMessage[] = [];

  function storeMessage(from: ChatMessage["from"], request: Partial<MessageRequest>): ChatMessage {
    const sequence = messages.length + 1;
    const message = {
      id: `message-${sequence}`,
      threadId: "thread-1",
      msisdn: request.msisdn ?? MSISDN,
      sequence,
      clientId: request.clientId ?? `client-${sequence}`,
      from,
      text: request.text ?? null,
      imageUrl: request.imageUrl,
      transaction: null,
      sentAt: getFutureTime(0),
    };
    messages.push(message);
    return message;
  }

  const chatServer = {
    mode: "acknowledge" as SendMode,
    messages,
    requests: [] as MessageRequest[],
    storeMessage,
    sendAgentReply(text: string): void {
      fakeServer.sockets.emit("message:new", storeMessage("agent", { text }));
    },
    /** Closes the transport, as a lost network does; the app reconnects by itself. */
    dropConnections(): void {
      fakeServer.sockets.sockets.sockets.forEach((socket) => socket.conn.close());
    },
  };

  fakeServer.sockets.on("connection", (socket) => {
    socket.on(
      "thread:history",
      ({ msisdn, before = Infinity }: ThreadHistoryRequest, acknowledge) => {
        const matches = messages.filter((item) => item.msisdn === msisdn && item.sequence < before);
        acknowledge({ data: { messages: matches.slice(-PAGE_SIZE) } });
      },
    );
    socket.on("message:send", (request: MessageRequest, acknowledge) => {
      chatServer.requests.push(request);
      if (chatServer.mode === "dropMessage") return;
      if (chatServer.mode === "refuse") {
        acknowledge({ error: { code: "rate_limited", message: "Too fast.", details: {} } });
        return;
      }
      const message =
        messages.find((item) => item.clientId === request.clientId) ??
        storeMessage("user", request);
      if (chatServer.mode === "dropAcknowledgement") return;
      socket.emit("message:ack", message);
      acknowledge({ data: null });
      if (chatServer.mode === "echo") chatServer.sendAgentReply(`You said: ${request.text}`);
    });
  });
  return chatServer;
}
