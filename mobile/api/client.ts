/** The app's one HTTP client. The generated endpoints send every request through it. */
import axios, { type AxiosRequestConfig, isCancel } from "axios";
import Constants from "expo-constants";

import { recordServerTime } from "@/utils/clock";
import { i18n } from "@/utils/i18n";

import { recordRefusal, requestPinConfirmation } from "./access";
import { setServerReachable } from "./connectivity";
import { type ApiError, convertToApiError } from "./errors";
import { getTokens, saveTokens, type Tokens } from "./tokens";

/** Orval types each hook's error with this. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars -- Orval passes the body type
export type ErrorType<_Body> = ApiError;

const REQUEST_TIMEOUT_MS = 15_000;

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });
let handleUnauthorized = (): void => undefined;
let pendingRefresh: Promise<void> | undefined;

export function configureClient(apiUrl: string, onUnauthorized: () => void): void {
  http.defaults.baseURL = apiUrl;
  handleUnauthorized = onUnauthorized;
}

async function sendOnce<Data>(config: AxiosRequestConfig): Promise<Data> {
  const accessToken = getTokens()?.accessToken;
  const headers = {
    ...config.headers,
    "Accept-Language": i18n.language,
    "X-App-Version": Constants.expoConfig?.version,
    Authorization: accessToken && `Bearer ${accessToken}`,
  };
  try {
    const response = await http.request<Data>({ ...config, headers });
    recordServerTime(String(response.headers.date));
    setServerReachable(true);
    return response.data;
  } catch (error) {
    const apiError = convertToApiError(error);
    if (!isCancel(error)) setServerReachable(apiError.code !== "unreachable");
    recordRefusal(apiError);
    throw apiError;
  }
}

async function rotateTokens(): Promise<void> {
  const refreshToken = getTokens()?.refreshToken;
  const isSameSession = (): boolean => getTokens()?.refreshToken === refreshToken;
  try {
    const config = { method: "POST", url: "/auth/refresh", data: { refreshToken } };
    const tokens = await sendOnce<Tokens>(config);
    if (isSameSession()) await saveTokens(tokens);
  } catch (error) {
    if (convertToApiError(error).status === 401 && isSameSession()) handleUnauthorized();
    throw error;
  }
}

/** Refreshes the tokens once for all callers that wait at the same time. */
export function refreshTokens(): Promise<void> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

async function sendWithRefresh<Data>(config: AxiosRequestConfig): Promise<Data> {
  const sentTokens = getTokens();
  try {
    return await sendOnce<Data>(config);
  } catch (error) {
    const isSameAccount = sentTokens && getTokens()?.accountId === sentTokens.accountId;
    if (convertToApiError(error).status !== 401 || !isSameAccount) throw error;
    if (getTokens() === sentTokens) await refreshTokens();
    return sendOnce<Data>(config);
  }
}

export async function sendRequest<Data>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Data> {
  try {
    return await sendWithRefresh<Data>({ ...config, ...options });
  } catch (error) {
    const isPinRequired = convertToApiError(error).code === "pin_confirmation_required";
    if (!isPinRequired || !(await requestPinConfirmation())) throw error;
    return sendWithRefresh<Data>({ ...config, ...options });
  }
}
