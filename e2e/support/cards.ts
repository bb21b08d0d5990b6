import type { Page } from "@playwright/test";

import { expect, getButton, getField } from "./app";
import { readOtp } from "./simulator";

export const PIN = "480215";
export const CARD_NUMBER = "9762 0000 0008 4417";
export const DOMESTIC_CARD_NUMBER = "4242 4242 4242 4242";
export const FOREIGN_CARD_NUMBER = "4000 0566 5566 5556";
export const RECIPIENT_FIELD = "To card or phone number";

export async function fillCardForm(page: Page): Promise<void> {
  await getField(page, "Card number").fill(CARD_NUMBER);
  await getField(page, "Expiry date").fill(`08${(new Date().getFullYear() + 2) % 100}`);
  await page.getByLabel("Security code").fill("739");
  await getField(page, "Name on card").fill("Farid Rahimov");
}

export async function enterOtp(page: Page, msisdn: string): Promise<void> {
  await expect(getField(page, "6-digit code")).toBeVisible();
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
}

export async function submitCardForm(page: Page, msisdn: string): Promise<void> {
  await fillCardForm(page);
  await getButton(page, "Continue").click();
  await enterOtp(page, msisdn);
}

export async function createPin(page: Page): Promise<void> {
  await page.getByLabel("Create a PIN").fill(PIN);
  await page.getByLabel("Repeat the PIN").fill(PIN);
}

export async function fillTransferForm(
  page: Page,
  recipient: string,
  amount: string,
): Promise<void> {
  await getButton(page, "Transfer").click();
  await getField(page, RECIPIENT_FIELD).fill(recipient);
  await getField(page, "You send").fill(amount);
}

/** Starts on the Wallet tab. */
export async function searchFines(page: Page, plate: string): Promise<void> {
  await getButton(page, "Fines").click();
  await getField(page, "Plate or licence number").fill(plate);
  await page.getByRole("checkbox", { name: "Save this number" }).click();
  await getButton(page, "Find fines").click();
}
