import { ApiError } from "@/api/errors";
import type { Call, CallEndReason } from "@/api/generated/endpoints.schemas";
import { emitEvent } from "@/api/socket";
import { createFakeServices } from "@/test/fakeServices";

import { createCallController } from "./callController";
import type { Signal } from "./mediaSession";

jest.mock("@/api/socket");

const PEER = "+992918004455";
const RINGING_CALL: Call = {
  id: "call-1",
  peerMsisdn: PEER,
  isIncoming: true,
  status: "ringing",
  endReason: null,
};

let services: ReturnType<typeof createFakeServices>;
let controller: ReturnType<typeof createCallController>;

const getCall = () => controller.store.getState();
const advanceTimers = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);
const listEmitted = (event: string) =>
  jest.mocked(emitEvent).mock.calls.flatMap(([name, payload]) => (name === event ? [payload] : []));

async function receiveUpdate(changes: Partial<Call>) {
  controller.receiveUpdate({ ...RINGING_CALL, id: getCall().callId, ...changes });
  await advanceTimers();
}

async function receiveSignal(signal: Signal) {
  controller.receiveSignal({ callId: getCall().callId, ...signal });
  await advanceTimers();
}

async function dialNumber() {
  controller.dial(PEER);
  await advanceTimers();
}

async function acceptCall() {
  controller.receiveUpdate(RINGING_CALL);
  controller.accept();
  await advanceTimers();
}

async function connectCall() {
  await dialNumber();
  await receiveUpdate({ status: "active" });
  services.webRtc.setConnectionState("connected");
}

function expectCleanEnd(endReason: string | null) {
  expect(getCall()).toMatchObject({ status: "ended", endReason });
  expect(services.webRtc.microphone.release).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  jest.mocked(emitEvent).mockReset().mockResolvedValue({ call: RINGING_CALL, iceServers: [] });
  services = createFakeServices();
  controller = createCallController(services);
});

describe("an outgoing call", () => {
  it("passes through dialing, ringing and connecting", async () => {
    const statuses: string[] = [];
    controller.store.subscribe(({ status }) => statuses.push(status));

    await connectCall();

    expect(statuses).toEqual(["dialing", "ringing", "connecting", "connected"]);
    expect(services.callAudio.stopRingback).toHaveBeenCalled();
  });

  it.each<CallEndReason>(["busy", "simultaneous", "unavailable"])(
    "ends when the start is %s",
    async (endReason) => {
      jest.mocked(emitEvent).mockResolvedValue({ call: { ...RINGING_CALL, endReason } });
      await dialNumber();
      expectCleanEnd(endReason);
    },
  );

  it("ends when it is declined", async () => {
    await dialNumber();
    await receiveUpdate({ status: "ended", endReason: "declined" });
    expectCleanEnd("declined");
  });

  it("ends after 45 s without an answer", async () => {
    await dialNumber();
    await advanceTimers(45_000);
    expectCleanEnd("no_answer");
    expect(listEmitted("call:end")).toMatchObject([{ reason: "no_answer" }]);
  });

  it("ends with the message of a failed start", async () => {
    jest.mocked(emitEvent).mockRejectedValue(new ApiError("unreachable", "Can't reach Navo."));
    await dialNumber();
    expectCleanEnd("failed");
    expect(getCall().errorMessage).toBe("Can't reach Navo.");
  });

  it("releases a microphone that opens after the hang-up", async () => {
    controller.dial(PEER);
    controller.hangUp();
    await advanceTimers();
    expectCleanEnd("completed");
    expect(listEmitted("call:start")).toEqual([]);
  });

  it("rings nobody without the microphone permission", async () => {
    services.webRtc.openMicrophone.mockResolvedValue(null);
    await dialNumber();
    expect(getCall().endReason).toBe("microphone_denied");
    expect(listEmitted("call:start")).toEqual([]);
  });

  it("learns from sync that it was accepted while the socket was down", async () => {
    await dialNumber();
    jest
      .mocked(emitEvent)
      .mockResolvedValue({ ...RINGING_CALL, id: getCall().callId, status: "active" });
    await controller.syncCall();
    await advanceTimers();
    expect(listEmitted("call:signal")).toMatchObject([{ type: "offer" }]);
  });
});

describe("an incoming call", () => {
  it("answers the caller's offer", async () => {
    await acceptCall();
    await receiveSignal({ type: "offer", revision: 1, data: '"remote offer"' });
    expect(listEmitted("call:signal")).toMatchObject([{ type: "answer", revision: 1 }]);
  });

  it("answers an offer that arrives before the acceptance is acknowledged", async () => {
    controller.receiveUpdate(RINGING_CALL);
    controller.accept();
    await receiveSignal({ type: "offer", revision: 1, data: '"remote offer"' });
    expect(listEmitted("call:signal")).toMatchObject([{ type: "answer" }]);
  });

  it("stops ringing when another device answers", async () => {
    controller.receiveUpdate(RINGING_CALL);
    await receiveUpdate({ status: "ended", endReason: "answered_elsewhere" });
    expect(services.callAudio.stopRingtone).toHaveBeenCalled();
    expect(services.webRtc.openMicrophone).not.toHaveBeenCalled();
  });

  it("stops ringing after 45 s without word from the server", async () => {
    controller.receiveUpdate(RINGING_CALL);
    await advanceTimers(45_000);
    expect(getCall().endReason).toBe("no_answer");
  });

  it("ends when media does not connect in 30 s", async () => {
    await acceptCall();
    await advanceTimers(30_000);
    expectCleanEnd("connection_lost");
  });

  it("asks the caller to restart ICE after a disconnection", async () => {
    await acceptCall();
    services.webRtc.setConnectionState("failed");
    await advanceTimers();
    expect(listEmitted("call:signal")).toMatchObject([{ type: "restart" }]);
  });
});

describe("a connected call", () => {
  beforeEach(connectCall);

  it("releases everything on hang-up", () => {
    controller.hangUp();
    expectCleanEnd("completed");
    expect(services.webRtc.connection.close).toHaveBeenCalled();
    expect(services.callAudio.stopSession).toHaveBeenCalled();
  });

  it("restarts ICE after a disconnection, and keeps its timer", async () => {
    const { connectedAt } = getCall();
    services.webRtc.setConnectionState("disconnected");
    await advanceTimers(5000);
    services.webRtc.setConnectionState("connected");
    await advanceTimers(60_000);
    expect(services.webRtc.connection.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
    expect(getCall()).toMatchObject({ status: "connected", connectedAt });
  });

  it("ends when the peer stays unreachable for 30 s", async () => {
    services.webRtc.setConnectionState("disconnected");
    await advanceTimers(30_000);
    expectCleanEnd("connection_lost");
  });

  it("discards the answer to an earlier offer", async () => {
    await receiveSignal({ type: "restart", revision: 1, data: "null" });
    await receiveSignal({ type: "answer", revision: 1, data: '"old answer"' });
    expect(services.webRtc.connection.setRemoteDescription).not.toHaveBeenCalled();
  });

  it("ignores a second invitation", () => {
    controller.receiveUpdate({ ...RINGING_CALL, id: "call-2" });
    expect(getCall().status).toBe("connected");
  });

  it("sounds the peer's key", async () => {
    await receiveSignal({ type: "key", revision: 0, data: "#" });
    expect(services.callAudio.playKeyTone).toHaveBeenCalledWith("#");
  });

  it.each([
    [0, 0.1, false],
    [20, 0.1, true],
    [0, 0.9, true],
  ])(
    "with %d%% loss and a %d s round trip has isQualityPoor=%s",
    async (lostCount, roundTripTime, expected) => {
      let sampleCount = 0;
      services.webRtc.connection.getStats.mockImplementation(async () => {
        sampleCount += 1;
        const packetsReceived = (100 - lostCount) * sampleCount;
        return [
          { type: "inbound-rtp", packetsLost: lostCount * sampleCount, packetsReceived },
          { type: "remote-inbound-rtp", roundTripTime },
        ];
      });
      await advanceTimers(4000);
      expect(getCall().isQualityPoor).toBe(expected);
    },
  );
});
