import type { Page } from "@playwright/test";

import { signIn } from "./app";
import { API_URL } from "./stack";

export const DEMO_MSISDN = "+992901234567";
export const NO_PACKAGES_MSISDN = "+992900000000";

/** Signs in as a sample subscriber, whom another test may have signed in within the resend wait. */
export async function signInAgain(page: Page, msisdn: string): Promise<void> {
  // The answer is 404 before the number's first code.
  await fetch(`${API_URL}/dev/otp/${msisdn}/allow-resend`, { method: "POST" });
  await signIn(page, msisdn);
}
