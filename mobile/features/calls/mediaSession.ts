/** The WebRTC negotiation of one call. Only the caller makes offers, so two never collide. */
import type { CallSignal, IceServer } from "@/api/generated/endpoints.schemas";
import type { Microphone } from "@/services/webRtc";

import { monitorQuality } from "./quality";

export type Signal = Omit<CallSignal, "callId">;

interface MediaSessionOptions {
  microphone: Microphone;
  iceServers: IceServer[];
  isCaller: boolean;
  sendSignal(signal: Signal): void;
  onConnectionChange(isConnected: boolean): void;
  onQuality(isPoor: boolean): void;
  onError(error: unknown): void;
}

export interface MediaSession {
  /** Makes the first offer; after that, restarts ICE. */
  negotiateSession(): void;
  receiveSignal(signal: Signal): void;
  close(): void;
}

export function createMediaSession(options: MediaSessionOptions): MediaSession {
  const { microphone, iceServers, isCaller } = options;
  // Counts the offers. An answer or a candidate for an earlier one is discarded.
  let revision = 0;
  let isClosed = false;
  let queue = Promise.resolve();

  /** Steps run one at a time, which also sends each description before its candidates. */
  function enqueueStep(step: () => Promise<void> | void): void {
    queue = queue
      .then(() => (isClosed ? undefined : step()))
      .catch((error: unknown) => {
        if (!isClosed) options.onError(error);
      });
  }

  function sendSignal(type: Signal["type"], value: unknown = null): void {
    options.sendSignal({ type, revision, data: JSON.stringify(value) });
  }

  const connection = microphone.createConnection({
    iceServers,
    onCandidate: (candidate) => enqueueStep(() => sendSignal("candidate", candidate)),
    onStateChange(state) {
      if (isClosed) return;
      if (state === "connected") options.onConnectionChange(true);
      if (state === "disconnected" || state === "failed") {
        options.onConnectionChange(false);
        enqueueStep(negotiateSession);
      }
    },
  });
  const stopQualityMonitor = monitorQuality(connection, (isPoor) => {
    if (!isClosed) options.onQuality(isPoor);
  });

  async function negotiateSession(): Promise<void> {
    if (!isCaller) return sendSignal("restart");
    const { sdp = "" } = await connection.createOffer({ iceRestart: revision > 0 });
    await connection.setLocalDescription({ type: "offer", sdp });
    revision += 1;
    sendSignal("offer", sdp);
  }

  async function applySignal(signal: Signal): Promise<void> {
    if (signal.type === "restart" && isCaller) return negotiateSession();
    if (signal.type === "offer" && !isCaller) {
      revision = signal.revision;
      await connection.setRemoteDescription({ type: "offer", sdp: JSON.parse(signal.data) });
      const { sdp = "" } = await connection.createAnswer();
      await connection.setLocalDescription({ type: "answer", sdp });
      return sendSignal("answer", sdp);
    }
    if (signal.revision !== revision) return;
    if (signal.type === "answer" && isCaller) {
      await connection.setRemoteDescription({ type: "answer", sdp: JSON.parse(signal.data) });
    } else if (signal.type === "candidate") {
      // One unusable candidate leaves the others to connect the call.
      await Promise.allSettled([connection.addIceCandidate(JSON.parse(signal.data))]);
    }
  }

  return {
    negotiateSession: () => enqueueStep(negotiateSession),
    receiveSignal: (signal) => enqueueStep(() => applySignal(signal)),
    close() {
      isClosed = true;
      stopQualityMonitor();
      connection.close();
    },
  };
}
