/** The app's one socket. Listeners stay registered across reconnections. */
import { io, type Socket } from "socket.io-client";

import { i18n } from "@/utils/i18n";

import { refreshTokens } from "./client";
import { ApiError } from "./errors";
import type { ErrorBody } from "./generated/endpoints.schemas";
import { getTokens } from "./tokens";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const REAUTHENTICATION_DELAY_MS = 2000;

let socket: Socket | undefined;
let reauthenticationTimer: ReturnType<typeof setTimeout> | undefined;

export function configureSocket(apiUrl: string): void {
  socket = io(apiUrl, {
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: getTokens()?.accessToken }),
  });
  socket.on("connect_error", reauthenticateIfRefused);
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") reauthenticateIfRefused();
  });
}

export function getSocket(): Socket {
  if (!socket) throw new Error("configureSocket must run before getSocket");
  return socket;
}

/** socket.io-client retries network failures itself, but not a refusal by the server. */
function reauthenticateIfRefused(): void {
  if (getSocket().active || !getTokens()) return;
  const scheduleConnection = (): void => {
    clearTimeout(reauthenticationTimer);
    if (getTokens()) reauthenticationTimer = setTimeout(connectSocket, REAUTHENTICATION_DELAY_MS);
  };
  // A revoked session fails the refresh, which signs the user out.
  refreshTokens().then(scheduleConnection, scheduleConnection);
}

export function connectSocket(): void {
  getSocket().connect();
}

export function disconnectSocket(): void {
  clearTimeout(reauthenticationTimer);
  getSocket().disconnect();
}

/** Emits an event and resolves with its acknowledgement's data. Rejects with an ApiError. */
export async function emitEvent<Data = void>(event: string, payload: object): Promise<Data> {
  // socket.io-client would buffer the event and send it at some later connection.
  if (!getSocket().connected) throw new ApiError("unreachable", i18n.t("common.unreachableError"));
  let acknowledgement: { data: Data; error?: ErrorBody };
  try {
    acknowledgement = await getSocket()
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(event, payload);
  } catch {
    throw new ApiError("timeout", i18n.t("common.timeoutError"));
  }
  const { data, error } = acknowledgement;
  if (error) throw new ApiError(error.code, error.message, 422, error.details);
  return data;
}
