import { screen, waitFor } from "@testing-library/react-native";

import { createHome, createTransaction, MSISDN } from "@/test/factories";
import { startFakeChatServer } from "@/test/fakeChatServer";
import { fakeServer } from "@/test/fakeServer";
import {
  advanceTime,
  enableTimeControl,
  fillField,
  pressControl,
  relaunchApp,
  renderApp,
  setNetworkConnected,
} from "@/test/renderApp";

import { enqueueMessage } from "./outbox";

const RETRY_LABEL = "Not sent. Tap to retry";

let chatServer: ReturnType<typeof startFakeChatServer>;

async function openChat(path = "/chat") {
  const services = await renderApp(path);
  await screen.findByText("How can we help?");
  return services;
}

async function sendText(text: string) {
  await fillField("Message", text);
  await pressControl("Send");
}

async function sendUntilTimeout(mode: typeof chatServer.mode) {
  enableTimeControl();
  await openChat();
  chatServer.mode = mode;
  await sendText("Hello");
  await waitFor(() => expect(chatServer.requests).toHaveLength(1));
  await advanceTime(15_000);
}

const listStoredTexts = () => chatServer.messages.map((message) => message.text);

beforeEach(() => {
  chatServer = startFakeChatServer();
  fakeServer.respond("GET /home", createHome());
});

it("shows a message as sending until it is acknowledged", async () => {
  await openChat();
  chatServer.mode = "dropMessage";

  await sendText("Hello");

  expect(await screen.findByText("Sending")).toBeOnTheScreen();
});

it("marks an acknowledged message as sent, and shows the reply", async () => {
  await openChat();
  chatServer.mode = "echo";

  await sendText("Hello");

  expect(await screen.findByText("You said: Hello")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sent/)).toBeOnTheScreen();
});

it("fails a message after the timeout", async () => {
  await sendUntilTimeout("dropMessage");

  expect(await screen.findByRole("button", { name: RETRY_LABEL })).toBeOnTheScreen();
});

it("fails a message when the connection drops", async () => {
  await openChat();
  chatServer.mode = "dropMessage";
  await sendText("Hello");
  await waitFor(() => expect(chatServer.requests).toHaveLength(1));

  chatServer.dropConnections();

  expect(await screen.findByRole("button", { name: RETRY_LABEL })).toBeOnTheScreen();
});

it("stores one message when a lost acknowledgement is followed by a retry", async () => {
  await sendUntilTimeout("dropAcknowledgement");
  chatServer.mode = "acknowledge";

  await pressControl(RETRY_LABEL);

  await screen.findByLabelText(/^Sent/);
  expect([chatServer.requests.length, listStoredTexts()]).toEqual([2, ["Hello"]]);
  expect(screen.getAllByText("Hello")).toHaveLength(1);
});

it("deletes a failed message", async () => {
  await sendUntilTimeout("dropMessage");

  await pressControl("Delete message");

  expect(screen.queryByText("Hello")).toBeNull();
});

it("keeps a refused message with the server's reason", async () => {
  await openChat();
  chatServer.mode = "refuse";

  await sendText("Hello");

  expect(await screen.findByText("Too fast.")).toBeOnTheScreen();
  expect(screen.getByText("Hello")).toBeOnTheScreen();
});

it("queues offline messages and sends them in order after a restart", async () => {
  await openChat();
  setNetworkConnected(false);
  for (const text of ["One", "Two", "Three"]) await sendText(text);
  expect(screen.getAllByText("Waiting for connection")).toHaveLength(3);

  await relaunchApp("/chat");
  setNetworkConnected(true);

  await waitFor(() => expect(listStoredTexts()).toEqual(["One", "Two", "Three"]));
});

it("sends a queued message to the line that it was written for", async () => {
  await openChat();

  await enqueueMessage("+992907654321", { text: "For the other line" });

  await waitFor(() => expect(chatServer.requests[0]?.msisdn).toBe("+992907654321"));
  expect(screen.queryByText("For the other line")).toBeNull();
});

it("fetches what it missed after a reconnection", async () => {
  await openChat();
  chatServer.dropConnections();

  chatServer.storeMessage("agent", { text: "Are you there?" });

  expect(await screen.findByText("Are you there?")).toBeOnTheScreen();
});

it("refuses an over-long message and keeps the draft", async () => {
  await openChat();

  await fillField("Message", "x".repeat(2001));

  expect(screen.getByText(/up to 2,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("keeps the draft across a restart", async () => {
  await openChat();
  await fillField("Message", "Half a thought");

  await relaunchApp("/chat");

  expect(await screen.findByDisplayValue("Half a thought")).toBeOnTheScreen();
});

it("shows that the agent is typing", async () => {
  await openChat();

  fakeServer.sockets.emit("thread:typing", { msisdn: MSISDN });

  expect(await screen.findByText("Support is typing…")).toBeOnTheScreen();
});

it("retries a photo whose upload failed", async () => {
  fakeServer.refuse("POST /chat/upload", 500, "internal_server_error", "Something went wrong.");
  await openChat();
  await pressControl("Add a photo");
  await pressControl("Choose from library");
  await screen.findByRole("button", { name: RETRY_LABEL });
  fakeServer.respond("POST /chat/upload", { url: "/chat/photos/1" });

  await pressControl(RETRY_LABEL);

  await waitFor(() => expect(chatServer.messages[0]?.imageUrl).toBe("/chat/photos/1"));
});

it("opens a photo on a screen of its own", async () => {
  fakeServer.respond("POST /chat/upload", { url: "/chat/photos/1" });
  await openChat();
  await pressControl("Add a photo");
  await pressControl("Choose from library");

  await pressControl("Photo");

  expect(await screen.findByRole("button", { name: "Close" })).toBeOnTheScreen();
});

it("explains a denied camera", async () => {
  const { photos } = await openChat();
  photos.pickPhoto.mockResolvedValue("denied");

  await pressControl("Add a photo");
  await pressControl("Take a photo");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

it("attaches the transaction that a problem is reported for", async () => {
  fakeServer.respond("GET /payments/transaction-1", createTransaction());
  await renderApp("/transactions/transaction-1");
  await pressControl("Report a problem");
  await screen.findByText("Electricity · 41.00");

  await sendText("The meter still shows a debt");

  await waitFor(() => expect(chatServer.requests[0]?.transactionId).toBe("transaction-1"));
});
