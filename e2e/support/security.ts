import type { Page } from "@playwright/test";

import { expect, getField, getText, requestSignInOtp } from "./app";
import { createMsisdn, readOtp, sendJson } from "./simulator";
import { API_URL, SIMULATOR_URL } from "./stack";

export async function signInAfterSimChange(page: Page, msisdn: string): Promise<void> {
  await sendJson("POST", `${SIMULATOR_URL}/subscribers/${msisdn}/sim-change`);
  await requestSignInOtp(page, msisdn);
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
  await expect(getText(page, "Your SIM was changed")).toBeVisible();
}

/** Creates an account that has `pin`, and lets its number receive the next sign-in code. */
export async function createAccountWithPin(pin: string): Promise<string> {
  const msisdn = createMsisdn();
  await sendJson("POST", `${API_URL}/auth/otp`, { msisdn });
  const device = { id: "first-phone", platform: "android", name: "Galaxy A15" };
  const body = { msisdn, otp: await readOtp(msisdn), device };
  const { accessToken } = await (await sendJson("POST", `${API_URL}/auth/verify`, body)).json();
  await fetch(`${API_URL}/pin`, {
    method: "POST",
    headers: { Authorization: `Bearer ${accessToken}`, "Content-Type": "application/json" },
    body: JSON.stringify({ pin }),
  });
  await sendJson("POST", `${API_URL}/dev/otp/${msisdn}/allow-resend`);
  return msisdn;
}
