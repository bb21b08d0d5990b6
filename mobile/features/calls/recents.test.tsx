import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import type { CallLog } from "@/api/generated/endpoints.schemas";
import { getSocket } from "@/api/socket";
import { createHome } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { pressControl, renderApp } from "@/test/renderApp";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

const PEER = "+992918004455";
const MISSED_CALL: CallLog = {
  id: "log-1",
  number: PEER,
  type: "internet",
  direction: "missed",
  startedAt: "2027-01-10T09:00:00Z",
  durationSec: 0,
};

let startedCallId: string;

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /calls", {
    items: [MISSED_CALL, { ...MISSED_CALL, id: "log-2" }],
    nextCursor: null,
  });
  fakeServer.sockets.on("connection", (socket) => {
    socket.on("call:sync", ({ callId }, acknowledge) =>
      acknowledge({ data: callId && { id: callId, status: "active", endReason: null } }),
    );
    socket.on("call:start", ({ callId }, acknowledge) => {
      startedCallId = callId;
      acknowledge({ data: { call: { id: callId, endReason: null }, iceServers: [] } });
    });
  });
});

async function connectCallBack() {
  const services = await renderApp("/calls?section=recents");
  await waitFor(() => expect(getSocket().connected).toBe(true));
  await pressControl(/\(2\), Missed/);
  await screen.findByText("Ringing…");
  fakeServer.sockets.emit("call:updated", { id: startedCallId, status: "active", endReason: null });
  await screen.findByText("Connecting…");
  act(() => services.webRtc.setConnectionState("connected"));
  return services;
}

it("clears the missed badge once Recents is seen", async () => {
  const isSeen = () => fakeServer.listRequests("POST /calls/seen").length > 0;
  fakeServer.respond("GET /home", () => ({ ...createHome(), missedCallCount: isSeen() ? 0 : 2 }));
  fakeServer.respond("POST /calls/seen", {});
  await renderApp("/calls");

  await pressControl("Recents, 2", "tab");

  expect(await screen.findByRole("tab", { name: "Calls" })).toBeVisible();
});

it("offers a cellular call while the connection is weak", async () => {
  const services = await connectCallBack();

  act(() => services.webRtc.setConnectionState("disconnected"));
  await pressControl("Call by cellular");

  expect(services.webRtc.microphone.release).toHaveBeenCalled();
  expect(openURL).toHaveBeenCalledWith(`tel:${PEER}`);
});

it("restarts ICE when the network changes", async () => {
  const services = await connectCallBack();
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];

  // The app reads only these two fields.
  for (const type of ["wifi", "cellular"]) listener?.({ type, isConnected: true } as NetInfoState);

  await waitFor(() =>
    expect(services.webRtc.connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true }),
  );
});

it("keeps the call behind a bar that returns to it", async () => {
  await connectCallBack();

  await pressControl("Hide the call");
  await pressControl(/^Return to the call/);

  expect(screen.getByRole("button", { name: "Hang up" })).toBeVisible();
});
