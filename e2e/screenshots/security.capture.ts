import { expect, fundWallet, getButton, getField, signIn, test } from "../support/app";
import { captureScreen, captureWithText } from "../support/capture";
import { PIN } from "../support/cards";
import { createAccountWithPin, signInAfterSimChange } from "../support/security";
import { readOtp } from "../support/simulator";

test("SIM change", async ({ page }) => {
  await signInAfterSimChange(page, await createAccountWithPin(PIN));
  await captureScreen(page, "restricted");
  await getButton(page, "Unlock now with PIN").click();
  await captureWithText(page, "before the SIM change", "restricted-pin");
});

test("PIN reset and a new device", async ({ page }) => {
  const msisdn = await signIn(page, await createAccountWithPin(PIN));
  await page.goto("/pin-reset");
  await expect(getButton(page, "Choose a new PIN")).toBeVisible();
  await captureScreen(page, "pin-reset");
  await getButton(page, "Choose a new PIN").click();
  await captureWithText(page, "Six digits", "pin-reset-entry");
  await page.getByLabel("Choose a new PIN").fill("915274");
  await page.getByLabel("Repeat the PIN").fill("915274");
  await expect(getField(page, "6-digit code")).toBeVisible();
  await captureScreen(page, "pin-reset-code");
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
  await expect(getButton(page, "Cancel the reset")).toBeVisible();
  await captureScreen(page, "pin-reset-pending");

  await page.goto("/close-account");
  await getButton(page, "Close account").click();
  await captureWithText(page, "Close your account?", "close-account-confirmation");
  await getButton(page, "Close for good").click();
  await expect(page.getByLabel("Enter your PIN")).toBeVisible();
  await captureScreen(page, "pin-new-device");
});

test("closure, app lock and update", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "50");
  await page.goto("/close-account");
  await captureWithText(page, "Empty the wallet", "close-account");

  await page.goto("/pin-reset");
  await captureWithText(page, "You have no PIN yet", "pin-reset-no-pin");
  await getButton(page, "Create a PIN").click();
  await captureWithText(page, "Wallet PIN", "pin");

  await page.goto("/devices");
  page.once("dialog", (dialog) => void dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
  await captureScreen(page, "security");
  await page.reload();
  await captureWithText(page, "Navo is locked", "app-lock");

  await page.route("**/home", async (route) => {
    const headers = { ...route.request().headers(), "x-app-version": "0.9.0" };
    const response = await route.fetch({ headers });
    // The server names a store for each phone platform, and the preview's platform is "web".
    await route.fulfill({ response, body: (await response.text()).replace('"android"', '"web"') });
  });
  await page.reload();
  await captureWithText(page, "Update Navo", "update");
});
