import {
  expect,
  fundWallet,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from "./support/app";
import { exhaustSchedule, payElectricity, payInternet, saveSchedule } from "./support/history";

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "100");
  await payElectricity(page);
});

test("acceptance 6, repeat payment: Repeat opens the provider form prefilled", async ({ page }) => {
  await getButton(page, "Done").click();
  await openTab(page, "History");
  await getButton(page, /^Electricity, Utilities/).click();

  await getButton(page, "Repeat").click();

  await expect(getField(page, "Account number")).toHaveValue("10427788");
  await expect(getField(page, "Amount")).toHaveValue("40");
});

test("acceptance 8, chart filter: the list and the chart show only the tapped category", async ({
  page,
}) => {
  await getButton(page, "Done").click();
  await payInternet(page);
  await getButton(page, "Done").click();
  await openTab(page, "History");

  await page.getByRole("img", { name: /^Spent 71\.00/ }).click({ position: { x: 10, y: 72 } });

  await expect(
    page.getByRole("img", { name: /^Spent 30\.00.TJS\. Internet 30\.00.TJS$/ }),
  ).toBeVisible();
  await expect(getButton(page, /^Home internet, Internet/)).toBeVisible();
  await expect(getButton(page, /^Electricity, Utilities/)).toBeHidden();
});

test("acceptance 12, failed schedule: two shortfalls fail it and send a push", async ({ page }) => {
  await getButton(page, "Make automatic").click();
  await getField(page, "Amount").fill("90");
  const scheduleId = await saveSchedule(page);
  await getButton(page, "Done").click();
  await getButton(page, "Recurring").click();

  await exhaustSchedule(page, scheduleId);

  await expect(page.getByRole("alert").getByText("Recurring payment failed")).toBeVisible();
  await expect(getButton(page, "Pay now")).toBeVisible();
});

test("cashback moves to the wallet", async ({ page }) => {
  await getButton(page, "Done").click();
  await openTab(page, "Home");
  await getButton(page, "Cashback 0.40").click();

  await getButton(page, "Transfer to wallet").click();
  await getButton(page, /^Move 0\.40/).click();

  await expect(getText(page, "59.40 TJS")).toBeVisible();
});
