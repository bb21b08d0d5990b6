import type { Page } from "@playwright/test";

import { confirmPayment, expect, fillElectricityForm, getButton, getField, getText } from "./app";
import { sendJson } from "./simulator";
import { API_URL } from "./stack";

/** Each of these starts on the Wallet tab and ends on a receipt. */
export async function payElectricity(page: Page, amount = "40"): Promise<void> {
  await fillElectricityForm(page, amount);
  await confirmPayment(page);
  await expect(getButton(page, "Done")).toBeVisible();
}

export async function payInternet(page: Page): Promise<void> {
  await getButton(page, "Internet").click();
  await getButton(page, "Home internet").click();
  await getField(page, "Contract number").fill("550214");
  await getField(page, "Amount").fill("30");
  await confirmPayment(page);
  await expect(getButton(page, "Done")).toBeVisible();
}

/** Saves the open schedule form, and returns the schedule's id. */
export async function saveSchedule(page: Page): Promise<string> {
  const response = page.waitForResponse(
    (item) => item.url() === `${API_URL}/schedules` && item.request().method() === "POST",
  );
  await getButton(page, "Save").click();
  return (await (await response).json()).id;
}

/** With the schedule on screen, runs its attempt and its retry through the real worker. */
export async function exhaustSchedule(page: Page, scheduleId: string): Promise<void> {
  for (const status of ["Retrying", "Failed"]) {
    await sendJson("POST", `${API_URL}/dev/schedules/${scheduleId}/advance`);
    await expect(getText(page, new RegExp(`^${status}$`)).last()).toBeVisible();
  }
}
