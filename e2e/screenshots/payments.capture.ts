import {
  confirmPayment,
  expect,
  fillElectricityForm,
  fundWallet,
  getButton,
  getField,
  openTab,
  signIn,
  test,
} from "../support/app";
import { captureScreen, captureWithText } from "../support/capture";
import { payElectricity } from "../support/history";
import { sendJson, setGatewayFault } from "../support/simulator";
import { API_URL, SIMULATOR_URL } from "../support/stack";

// Other captures pay the bill of the default account number.
const UNPAID_ACCOUNT_NUMBER = "1042 5316";
const CHECK_LATER_AGE_MS = 3 * 60_000;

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

  await fillElectricityForm(page, "110", "10420000");
  await captureWithText(page, /no account/i, "provider-unknown-account");
  await getField(page, "Account number").fill(UNPAID_ACCOUNT_NUMBER);
  await captureWithText(page, "Not enough money", "provider-short-funds");
  await getField(page, "Amount").fill("40");
  await expect(getButton(page, "Confirm")).toBeEnabled();
  await captureScreen(page, "provider-form");
  await getButton(page, "Confirm").click();
  await captureScreen(page, "confirmation");
  await getButton(page, /^Pay \d/).click();
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "receipt-success");

  const [{ reference }] = await (await fetch(`${SIMULATOR_URL}/deliveries`)).json();
  await sendJson("POST", `${SIMULATOR_URL}/refunds`, { reference });
  await captureWithText(page, "Refunded", "receipt-refunded");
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

  await page.route(`${API_URL}/payments/*`, async (route) => {
    const response = await route.fetch();
    const createdAt = new Date(Date.now() - CHECK_LATER_AGE_MS).toISOString();
    await route.fulfill({ response, json: { ...(await response.json()), createdAt } });
  });
  await page.reload();
  await captureWithText(page, "Check later", "receipt-check-later");
});

test("payment without an answer", async ({ page }) => {
  await fillElectricityForm(page, "40");
  await page.route(`${API_URL}/payments`, (route) => route.fulfill({ status: 503 }));
  await confirmPayment(page);
  await captureWithText(page, "We didn't get an answer", "confirmation-no-answer");
});

test("balances", async ({ page }) => {
  await getButton(page, "Move").click();
  await captureScreen(page, "move");
  await getField(page, "Amount").fill("20");
  await confirmPayment(page);
  await captureWithText(page, "Added to your wallet", "receipt-received");
  await getButton(page, "Done").click();
  await openTab(page, "Home");
  await captureScreen(page, "home");
  await getButton(page, "Top up").click();
  await captureScreen(page, "top-up");
});

test("repeated payment", async ({ page }) => {
  await payElectricity(page);
  await getButton(page, "Repeat").click();
  await getButton(page, "Confirm").click();
  await captureWithText(page, "You already sent this amount", "confirmation-duplicate");
});
