import { expect, fundWallet, getButton, getField, getText, signIn, test } from "../support/app";
import { captureScreen } from "../support/capture";
import { PIN } from "../support/cards";
import { createAccountWithPin, signInAfterSimChange } from "../support/security";
import { readOtp } from "../support/simulator";

test("SIM change", async ({ page }) => {
  await signInAfterSimChange(page, await createAccountWithPin(PIN));
  await captureScreen(page, "restricted");
});

test("PIN reset and a new device", async ({ page }) => {
  const msisdn = await signIn(page, await createAccountWithPin(PIN));
  await page.goto("/pin-reset");
  await expect(getButton(page, "Choose a new PIN")).toBeVisible();
  await captureScreen(page, "pin-reset");
  await getButton(page, "Choose a new PIN").click();
  await page.getByLabel("Choose a new PIN").fill("915274");
  await page.getByLabel("Repeat the PIN").fill("915274");
  await expect(getField(page, "6-digit code")).toBeVisible();
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
  await expect(getButton(page, "Cancel the reset")).toBeVisible();
  await captureScreen(page, "pin-reset-pending");

  await page.goto("/close-account");
  await getButton(page, "Close account").click();
  await getButton(page, "Close for good").click();
  await expect(page.getByLabel("Enter your PIN")).toBeVisible();
  await captureScreen(page, "pin-new-device");
});

test("closure, app lock and update", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "50");
  await page.goto("/close-account");
  await expect(getText(page, "Empty the wallet")).toBeVisible();
  await captureScreen(page, "close-account");

  await page.goto("/devices");
  page.once("dialog", (dialog) => void dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
  await captureScreen(page, "security");
  await page.reload();
  await expect(getText(page, "Navo is locked")).toBeVisible();
  await captureScreen(page, "app-lock");

  await page.route("**/home", (route) =>
    route.continue({ headers: { ...route.request().headers(), "x-app-version": "0.9.0" } }),
  );
  await page.reload();
  await expect(getText(page, "Time to update")).toBeVisible();
  await captureScreen(page, "update");
});
