/** The states of an internet call, and the only transitions between them. */
import type { CallEndReason } from "@/api/generated/endpoints.schemas";

export type CallStatus =
  | "idle"
  | "dialing"
  | "ringing"
  | "incoming"
  | "connecting"
  | "connected"
  | "reconnecting"
  | "ended";

export type CallEvent =
  | "dial"
  | "invite"
  | "ring"
  | "accept"
  | "peerAccept"
  | "connect"
  | "disconnect"
  | "end"
  | "dismiss";

export type EndReason = NonNullable<CallEndReason> | "microphone_denied" | "failed";

export interface CallState {
  status: CallStatus;
  callId: string;
  peerMsisdn: string;
  isIncoming: boolean;
  isMinimized: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isQualityPoor: boolean;
  connectedAt: number | null;
  endedAt: number | null;
  endReason: EndReason | null;
  errorMessage: string | null;
}

export const IDLE_CALL: CallState = {
  status: "idle",
  callId: "",
  peerMsisdn: "",
  isIncoming: false,
  isMinimized: false,
  isMuted: false,
  isSpeakerOn: false,
  isQualityPoor: false,
  connectedAt: null,
  endedAt: null,
  endReason: null,
  errorMessage: null,
};

const TRANSITIONS: Record<CallStatus, Partial<Record<CallEvent, CallStatus>>> = {
  idle: { dial: "dialing", invite: "incoming" },
  dialing: { ring: "ringing", end: "ended" },
  ringing: { peerAccept: "connecting", end: "ended" },
  incoming: { accept: "connecting", end: "ended" },
  connecting: { connect: "connected", end: "ended" },
  connected: { disconnect: "reconnecting", end: "ended" },
  reconnecting: { connect: "connected", end: "ended" },
  ended: { dial: "dialing", invite: "incoming", dismiss: "idle" },
};

/** Returns undefined for an event that `status` ignores. */
export function getNextStatus(status: CallStatus, event: CallEvent): CallStatus | undefined {
  return TRANSITIONS[status][event];
}

export function isCallOpen(status: CallStatus): boolean {
  return status !== "idle" && status !== "ended";
}
