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
} from "./support/app";
import { clearFaults, setGatewayFault } from "./support/simulator";

test.beforeEach(({ page }) => signIn(page));

test("acceptance 4, utility payment: 40 with a fee of 1 leaves 59 of 100", async ({ page }) => {
  await fundWallet(page, "100");
  await fillElectricityForm(page, "40");

  await confirmPayment(page);

  await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible();
  await getButton(page, "Done").click();
  await expect(getText(page, /^59\.00\s+TJS$/)).toBeVisible();
  await openTab(page, "History");
  await expect(getButton(page, /^Electricity, Utilities.*41\.00/)).toBeVisible();
});

test("acceptance 5, insufficient funds: Confirm is disabled with the shortfall", async ({
  page,
}) => {
  await fundWallet(page, "10");

  await fillElectricityForm(page, "20");

  await expect(getText(page, "Not enough money. You need 11.00 TJS more")).toBeVisible();
  await expect(getButton(page, "Confirm")).toBeDisabled();
});

test("a top-up raises the phone balance on Home", async ({ page }) => {
  await fundWallet(page, "100");
  await openTab(page, "Home");
  await getButton(page, "Top up").click();
  await getField(page, "Amount").fill("12,5");

  await confirmPayment(page);

  await getButton(page, "Done").click();
  await expect(getText(page, /^412\.50\s+TJS$/)).toBeVisible();
});

test("a receipt opens the share sheet", async ({ page }) => {
  await fundWallet(page, "100");
  await fillElectricityForm(page, "40");
  await confirmPayment(page);

  await getButton(page, "Share").click();

  await expect(
    page.frameLocator("dialog iframe").getByText("Electricity · 1042 7788"),
  ).toBeVisible();
});

test("a pending payment turns into a receipt when the worker settles it", async ({ page }) => {
  await fundWallet(page, "100");
  await setGatewayFault("billers", "drop_response", "/payments");
  await fillElectricityForm(page, "40");
  await confirmPayment(page);
  await expect(page.getByRole("heading", { name: "Processing" })).toBeVisible();

  await clearFaults();

  await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible({ timeout: 40_000 });
});

test("a relaunch recovers a payment whose response was lost", async ({ page }) => {
  await fundWallet(page, "100");
  await fillElectricityForm(page, "40");
  await page.route("**/payments", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await confirmPayment(page);
  await expect(getText(page, "We didn't get an answer")).toBeVisible();

  await page.goto("/");

  await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible();
  await expect(getText(page, "59.00 TJS")).toBeVisible();
});
