import type { Locator, Page } from "@playwright/test";

import { expect, getButton, getField, openTab } from "./app";
import { readOtp, sendJson } from "./simulator";
import { SIMULATOR_URL } from "./stack";

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole("radio", { name });
}

export async function openMoreItem(page: Page, name: string | RegExp): Promise<void> {
  await openTab(page, "More");
  await getButton(page, name).click();
}

/** Starts and ends on Home, with the new line active. */
export async function addLine(page: Page, msisdn: string, label: string): Promise<void> {
  await getButton(page, /^Switch line/).click();
  await getButton(page, "Add line").click();
  await getField(page, "Phone number").fill(msisdn);
  await getField(page, "Name (optional)").fill(label);
  await getButton(page, "Get code").click();
  await expect(getField(page, "6-digit code")).toBeVisible();
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
  await expect(getButton(page, new RegExp(`^Switch line, ${label}`))).toBeVisible();
}

export async function creditPoints(msisdn: string, points: number): Promise<void> {
  await sendJson("POST", `${SIMULATOR_URL}/subscribers/${msisdn}/points`, { points });
}

export async function setUsageRecordCount(msisdn: string, recordCount: number): Promise<void> {
  await sendJson("PUT", `${SIMULATOR_URL}/subscribers/${msisdn}/usage`, { recordCount });
}

export async function readMailOtp(email: string): Promise<string> {
  const response = await fetch(`${SIMULATOR_URL}/mail?to=${encodeURIComponent(email)}`);
  const [message]: { text: string }[] = await response.json();
  return String(/\d{6}/.exec(message?.text ?? "")?.[0]);
}

export function getRewardButton(page: Page, rewardName: string): Locator {
  return page.getByRole("group", { name: rewardName }).getByRole("button");
}
