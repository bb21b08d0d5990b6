/** Runs the call state machine: it turns user actions and signalling into its events. */
import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand";

import { convertToApiError } from "@/api/errors";
import type { Call, CallGrant, CallSignal, IceServer } from "@/api/generated/endpoints.schemas";
import { emitEvent } from "@/api/socket";
import type { Services } from "@/services/types";
import type { Microphone } from "@/services/webRtc";
import { i18n } from "@/utils/i18n";
import { DIAL_KEYS } from "@/utils/keyTones";

import {
  type CallEvent,
  type CallState,
  type CallStatus,
  type EndReason,
  getNextStatus,
  IDLE_CALL,
  isCallOpen,
} from "./callMachine";
import { createMediaSession, type MediaSession, type Signal } from "./mediaSession";

const RING_TIMEOUT_MS = 45_000;
const CONNECT_TIMEOUT_MS = 30_000;

export interface CallController {
  store: StoreApi<CallState>;
  dial(msisdn: string): void;
  accept(): void;
  /** Cancels, declines or ends the call, whichever applies. */
  hangUp(): void;
  dismiss(): void;
  setMinimized(isMinimized: boolean): void;
  toggleMute(): void;
  toggleSpeaker(): void;
  sendKey(key: string): void;
  receiveUpdate(call: Call): void;
  receiveSignal(signal: CallSignal): void;
  /** Catches up with the server after the socket connects. */
  syncCall(): Promise<void>;
}

/** The server's timeouts and the next `syncCall` make up for an event that is lost. */
function emitBestEffort(event: string, payload: object): void {
  void Promise.allSettled([emitEvent(event, payload)]);
}

export function createCallController({ webRtc, callAudio }: Services): CallController {
  const store = createStore<CallState>(() => IDLE_CALL);
  const { getState, setState } = store;
  let microphone: Microphone | undefined;
  let media: MediaSession | undefined;
  // The caller's offer can overtake the acknowledgement of `call:accept`.
  let earlySignals: Signal[] = [];
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  const isCurrentCall = (callId: string): boolean =>
    getState().callId === callId && isCallOpen(getState().status);

  /** Applies `event` with its side effects. Returns false if the status ignores it. */
  function dispatchEvent(event: CallEvent, changes: Partial<CallState> = {}): boolean {
    const previousStatus = getState().status;
    const status = getNextStatus(previousStatus, event);
    if (!status) return false;
    setState({ ...changes, status });
    clearTimeout(statusTimer);
    if (previousStatus === "incoming") callAudio.stopRingtone();
    if (previousStatus === "ringing") callAudio.stopRingback();
    enterStatus(status);
    return true;
  }

  function enterStatus(status: CallStatus): void {
    if (status === "incoming") {
      callAudio.startRingtone();
      statusTimer = setTimeout(() => endLocally("no_answer"), RING_TIMEOUT_MS);
    } else if (status === "ringing") {
      callAudio.startRingback();
      statusTimer = setTimeout(() => endCall("no_answer"), RING_TIMEOUT_MS);
    } else if (status === "connecting" || status === "reconnecting") {
      statusTimer = setTimeout(() => endCall("connection_lost"), CONNECT_TIMEOUT_MS);
    } else if (status === "ended") {
      media?.close();
      microphone?.release();
      if (microphone) callAudio.stopSession();
      earlySignals = [];
      media = undefined;
      microphone = undefined;
    }
  }

  function endLocally(endReason: EndReason, errorMessage: string | null = null): boolean {
    return dispatchEvent("end", { endReason, errorMessage, endedAt: Date.now() });
  }

  function endCall(endReason: EndReason, errorMessage: string | null = null): void {
    const { callId } = getState();
    if (!endLocally(endReason, errorMessage)) return;
    const failureReason = endReason === "no_answer" ? endReason : "connection_lost";
    const reason = endReason === "completed" ? endReason : failureReason;
    emitBestEffort("call:end", { callId, reason });
  }

  function sendSignal(signal: Signal): void {
    emitBestEffort("call:signal", { callId: getState().callId, ...signal });
  }

  function startMedia(source: Microphone, iceServers: IceServer[]): void {
    media = createMediaSession({
      microphone: source,
      iceServers,
      isCaller: !getState().isIncoming,
      sendSignal,
      onConnectionChange(isConnected) {
        if (isConnected)
          dispatchEvent("connect", { connectedAt: getState().connectedAt ?? Date.now() });
        else dispatchEvent("disconnect");
      },
      onQuality: (isQualityPoor) => setState({ isQualityPoor }),
      onError: (error) => endCall("failed", convertToApiError(error).message),
    });
  }

  /** Opens the microphone, then joins the call. The call can end during either wait. */
  async function joinCall(event: "call:start" | "call:accept", payload: object): Promise<void> {
    const { callId } = getState();
    try {
      const source = await webRtc.openMicrophone();
      if (!isCurrentCall(callId)) return source?.release();
      if (!source) return endCall("microphone_denied");
      microphone = source;
      source.setMuted(getState().isMuted);
      callAudio.startSession(i18n.t("calls.internetCall"));
      if (getState().isSpeakerOn) callAudio.setSpeakerOn(true);

      const { call, iceServers } = await emitEvent<CallGrant>(event, { callId, ...payload });
      if (!isCurrentCall(callId)) return;
      if (call.endReason) return void endLocally(call.endReason);
      startMedia(source, iceServers);
      for (const signal of earlySignals.splice(0)) media?.receiveSignal(signal);
      dispatchEvent("ring");
    } catch (error) {
      if (isCurrentCall(callId)) endCall("failed", convertToApiError(error).message);
    }
  }

  function receiveUpdate(call: Call): void {
    if (call.id !== getState().callId) {
      if (call.status !== "ringing" || !call.isIncoming) return;
      const { id: callId, peerMsisdn } = call;
      dispatchEvent("invite", { ...IDLE_CALL, callId, peerMsisdn, isIncoming: true });
    } else if (call.endReason) {
      endLocally(call.endReason);
    } else if (call.status === "active" && dispatchEvent("peerAccept")) {
      media?.negotiateSession();
    }
  }

  async function syncCall(): Promise<void> {
    const { status, callId } = getState();
    const hasCall = isCallOpen(status);
    const [result] = await Promise.allSettled([
      emitEvent<Call | null>("call:sync", { callId: hasCall ? callId : null }),
    ]);
    // A failure means that the socket is down again, and its next connection syncs.
    if (result.status === "rejected" || !result.value) return;
    receiveUpdate(result.value);
    // Signals were lost while the socket was down, and the network can be another one.
    const wasNegotiating = status !== "ringing" && result.value.status === "active";
    if (wasNegotiating && isCurrentCall(callId)) media?.negotiateSession();
  }

  return {
    store,
    receiveUpdate,
    syncCall,
    dial(msisdn) {
      const isDialing = dispatchEvent("dial", {
        ...IDLE_CALL,
        callId: randomUUID(),
        peerMsisdn: msisdn,
      });
      if (isDialing) void joinCall("call:start", { msisdn });
      else setState({ isMinimized: false });
    },
    accept() {
      if (dispatchEvent("accept")) void joinCall("call:accept", {});
    },
    hangUp: () => endCall("completed"),
    // The id stays, so that a repeated invitation to the same call does not ring again.
    dismiss: () => void dispatchEvent("dismiss"),
    setMinimized: (isMinimized) => setState({ isMinimized }),
    toggleMute() {
      setState({ isMuted: !getState().isMuted });
      microphone?.setMuted(getState().isMuted);
    },
    toggleSpeaker() {
      setState({ isSpeakerOn: !getState().isSpeakerOn });
      if (microphone) callAudio.setSpeakerOn(getState().isSpeakerOn);
    },
    sendKey(key) {
      callAudio.playKeyTone(key);
      sendSignal({ type: "key", revision: 0, data: key });
    },
    receiveSignal(signal) {
      if (!isCurrentCall(signal.callId)) return;
      if (!media) earlySignals.push(signal);
      else if (signal.type !== "key") media.receiveSignal(signal);
      else if (DIAL_KEYS.includes(signal.data)) callAudio.playKeyTone(signal.data);
    },
  };
}
