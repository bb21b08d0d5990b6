import {
  confirmPayment,
  expect,
  fillElectricityForm,
  fundWallet,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from "../support/app";
import { captureScreen } from "../support/capture";
import { setGatewayFault } from "../support/simulator";

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "100");
});

test("provider payment", async ({ page }) => {
  await captureScreen(page, "wallet");
  await getButton(page, "Search providers").click();
  await captureScreen(page, "providers");
  await getField(page, "Search by name").fill("zzz");
  await captureScreen(page, "providers-empty");
  await getButton(page, "Back").click();

  await fillElectricityForm(page, "110");
  await expect(getText(page, "Not enough money")).toBeVisible();
  await captureScreen(page, "provider-short-funds");
  await getField(page, "Amount").fill("40");
  await expect(getButton(page, "Confirm")).toBeEnabled();
  await captureScreen(page, "provider-form");
  await getButton(page, "Confirm").click();
  await captureScreen(page, "confirmation");
  await getButton(page, /^Pay \d/).click();
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "receipt-success");
});

test("payment results", async ({ page }) => {
  await fillElectricityForm(page, "40", "10429999");
  await confirmPayment(page);
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "receipt-failed");
  await getButton(page, "Done").click();

  await setGatewayFault("billers", "server_error", "/payments");
  await fillElectricityForm(page, "40");
  await confirmPayment(page);
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "receipt-pending");
});

test("balances and offline", async ({ page, context }) => {
  await getButton(page, "Move").click();
  await captureScreen(page, "move");
  await getButton(page, "Back").click();
  await openTab(page, "Home");
  await captureScreen(page, "home");
  await getButton(page, "Top up").click();
  await captureScreen(page, "top-up");
  await getButton(page, "Back").click();

  await context.setOffline(true);
  await captureScreen(page, "home-offline");
  await openTab(page, "Wallet");
  await captureScreen(page, "wallet-offline");
});
