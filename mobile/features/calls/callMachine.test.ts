import { type CallEvent, type CallStatus, getNextStatus } from "./callMachine";

const EVENTS: CallEvent[] = [
  "dial",
  "invite",
  "ring",
  "accept",
  "peerAccept",
  "connect",
  "disconnect",
  "end",
  "dismiss",
];

it.each<[CallStatus, Partial<Record<CallEvent, CallStatus>>]>([
  ["idle", { dial: "dialing", invite: "incoming" }],
  ["dialing", { ring: "ringing", end: "ended" }],
  ["ringing", { peerAccept: "connecting", end: "ended" }],
  ["incoming", { accept: "connecting", end: "ended" }],
  ["connecting", { connect: "connected", end: "ended" }],
  ["connected", { disconnect: "reconnecting", end: "ended" }],
  ["reconnecting", { connect: "connected", end: "ended" }],
  ["ended", { dial: "dialing", invite: "incoming", dismiss: "idle" }],
])("%s follows %j and ignores every other event", (status, expectedStatuses) => {
  const nextStatuses = EVENTS.map((event) => [event, getNextStatus(status, event)]);

  expect(Object.fromEntries(nextStatuses)).toEqual(expectedStatuses);
});
