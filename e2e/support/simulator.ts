import { randomInt } from "node:crypto";

import { expect } from "@playwright/test";

import { API_URL, SIMULATOR_URL } from "./stack";

type FaultMode = "none" | "delay" | "server_error" | "client_error" | "drop_response";

const activeFaultResets: (() => Promise<unknown>)[] = [];

export async function sendJson(method: string, url: string, body: object = {}): Promise<Response> {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}`);
  return response;
}

/** A number that no other test uses. */
export function createMsisdn(): string {
  return `+99293${randomInt(1_000_000, 9_999_999)}`;
}

async function listSmsTexts(msisdn: string): Promise<string[]> {
  const response = await fetch(`${SIMULATOR_URL}/sms?msisdn=${encodeURIComponent(msisdn)}`);
  const messages: { text: string }[] = await response.json();
  return messages.map((message) => message.text);
}

/** The code in the newest SMS. Call it once the app shows the code input. */
export async function readOtp(msisdn: string): Promise<string> {
  const otp = /\b\d{6}\b/.exec((await listSmsTexts(msisdn))[0] ?? "")?.[0];
  expect(otp, `a code sent to ${msisdn}`).toBeDefined();
  return String(otp);
}

export async function setGatewayFault(
  gateway: string,
  mode: FaultMode,
  pathSuffix = "",
): Promise<void> {
  const url = `${SIMULATOR_URL}/faults/${gateway}`;
  await sendJson("PUT", url, { mode, pathSuffix });
  activeFaultResets.push(() => sendJson("PUT", url, { mode: "none" }));
}

export async function setRouteFault(path: string, mode: FaultMode, delayMs = 0): Promise<void> {
  const url = `${API_URL}/dev/faults`;
  await sendJson("PUT", url, { path, mode, delayMs });
  activeFaultResets.push(() => sendJson("PUT", url, { path, mode: "none" }));
}

export async function clearFaults(): Promise<void> {
  await Promise.all(activeFaultResets.splice(0).map((resetFault) => resetFault()));
}
