import {
  confirmPayment,
  expect,
  fundWallet,
  getButton,
  getField,
  getText,
  signIn,
  test,
} from "../support/app";
import { CAMERA_OPTIONS, pickQrPhoto, serveQrDecoder, showToCamera } from "../support/camera";
import { captureScreen, captureWithText } from "../support/capture";
import {
  createPin,
  enterOtp,
  fillCardForm,
  fillTransferForm,
  FOREIGN_CARD_NUMBER,
  RECIPIENT_FIELD,
  searchFines,
} from "../support/cards";
import { createMsisdn } from "../support/simulator";
import { API_URL } from "../support/stack";

test.use(CAMERA_OPTIONS);

test("cards", async ({ page }) => {
  const msisdn = await signIn(page);
  await page.goto("/cards");
  await captureWithText(page, "No cards yet", "cards-empty");
  await getButton(page, "Add card").click();
  await getButton(page, "Continue").click();
  await captureScreen(page, "card-form-errors");
  await fillCardForm(page);
  await captureScreen(page, "card-form");
  await getButton(page, "Continue").click();
  await expect(getField(page, "6-digit code")).toBeVisible();
  await captureScreen(page, "card-code");
  await enterOtp(page, msisdn);
  await getButton(page, /^Remove Korti/).click();
  await captureScreen(page, "card-removal");
  await getButton(page, "Cancel").click();
  await captureScreen(page, "cards");
  await page.goto("/wallet");
  await expect(getButton(page, /^Korti Milli/)).toBeVisible();
  await captureScreen(page, "wallet-cards");
  await getButton(page, "Add money").click();
  await captureScreen(page, "add-money");
  await getButton(page, "Change").click();
  await captureScreen(page, "source-choice");
});

test("transfer", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "400");
  await fillTransferForm(page, "918004455", "100");
  await captureWithText(page, "Navo wallet", "transfer-wallet");
  await getField(page, RECIPIENT_FIELD).fill(createMsisdn());
  await expect(getButton(page, "Top up this phone")).toBeVisible();
  await captureScreen(page, "transfer-no-wallet");
  await getField(page, RECIPIENT_FIELD).fill(FOREIGN_CARD_NUMBER);
  await captureWithText(page, "They receive", "transfer-foreign");
  await getButton(page, "Confirm").click();
  await captureScreen(page, "transfer-confirmation");
  await getButton(page, /^Send \d/).click();
  await captureScreen(page, "pin-create");
  await createPin(page);
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "transfer-receipt");
  await getButton(page, "Done").click();
  await getButton(page, "Transfer").click();
  await captureWithText(page, "Recent", "transfer-recent");

  await page.goto("/pin");
  await page.getByLabel("Enter your PIN").fill("000001");
  await captureWithText(page, "Wrong PIN", "pin-wrong");
  for (const attemptsLeft of [3, 2, 1]) {
    await page.getByLabel("Enter your PIN").fill("000001");
    await expect(getText(page, new RegExp(`Wrong PIN.*${attemptsLeft}`))).toBeVisible();
  }
  await page.getByLabel("Enter your PIN").fill("000001");
  await captureWithText(page, /Too many/, "pin-locked");
});

test("expired rate", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "400");
  await page.route(`${API_URL}/quotes`, async (route) => {
    const response = await route.fetch();
    const expiresAt = new Date(Date.now() + 2000).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), expiresAt } });
  });
  await fillTransferForm(page, FOREIGN_CARD_NUMBER, "100");
  await captureWithText(page, "This rate has expired", "transfer-rate-expired");
});

test("scanners and QR pay", async ({ page }) => {
  showToCamera([]);
  await serveQrDecoder(page);
  await signIn(page);
  await fundWallet(page, "100");
  await page.goto("/scan-number");
  await expect(getButton(page, "Light")).toBeVisible();
  await captureScreen(page, "number-scanner");
  await page.goto("/qr");
  await expect(getButton(page, "Light")).toBeVisible();
  await captureScreen(page, "qr-scanner");
  for (const [sample, text] of [
    ["damaged", "Can't pay this code"],
    ["tip", "Tip (optional)"],
  ] as const) {
    await pickQrPhoto(page, sample);
    await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, `qr-${sample}`);
    await getButton(page, "Back").click();
  }
  await pickQrPhoto(page, "dynamic");
  await expect(getButton(page, "Confirm")).toBeEnabled();
  await captureScreen(page, "qr-dynamic");
  await confirmPayment(page);
  await expect(getField(page, "6-digit code")).toBeVisible();
  await captureScreen(page, "qr-code-entry");
});

test("camera permission", async ({ page, context }) => {
  await context.clearPermissions();
  await signIn(page);
  await getButton(page, "QR pay").click();
  await captureWithText(page, "Use the camera?", "camera-permission");
  await context.grantPermissions([]);
  await page.reload();
  await expect(getButton(page, "Open Settings")).toBeVisible();
  await captureScreen(page, "camera-denied");
  await page.goto("/scan-number");
  await captureWithText(page, "Camera access is off", "number-scanner-denied");
});

test("fines", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "200");
  await searchFines(page, "0000AA01");
  await captureWithText(page, "No unpaid fines", "fines-empty");
  await getButton(page, "Back").click();
  await captureScreen(page, "fines-search");
  await getField(page, "Plate or licence number").fill("5821KM02");
  await getButton(page, "Find fines").click();
  await page.getByRole("checkbox", { name: /^Speeding/ }).click();
  await page.getByRole("checkbox", { name: /^Illegal parking/ }).click();
  await captureScreen(page, "fines");
  await getButton(page, "Confirm").click();
  await captureScreen(page, "fines-confirmation");
  await getButton(page, /^Pay \d/).click();
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "fines-results");
});
