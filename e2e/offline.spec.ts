import { expect, fundWallet, getButton, getText, openTab, signIn, test } from "./support/app";
import { API_URL } from "./support/stack";

test("acceptance 10, offline: Wallet shows cached balances and disables money actions", async ({
  page,
  context,
}) => {
  await signIn(page);
  await fundWallet(page, "100");
  await openTab(page, "Home");
  await expect(getButton(page, "Wallet 100.00")).toBeVisible();

  await context.setOffline(true);
  await openTab(page, "Wallet");

  await expect(getText(page, "You're offline").last()).toBeVisible();
  await expect(getText(page, /^100\.00\s+TJS$/)).toBeVisible();
  await expect(getText(page, /^Last updated today/).last()).toBeVisible();
  await expect(getButton(page, "Add money")).toBeDisabled();
  await expect(getButton(page, "Utilities")).toBeDisabled();
});

test("a relaunch shows cached balances, and money actions return with the server", async ({
  page,
}) => {
  await signIn(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("500.00");
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(getText(page, /^500\.00\s+TJS$/)).toBeVisible();
  await expect(getButton(page, "Top up")).toBeDisabled();
  await page.unrouteAll();
  await expect(getButton(page, "Top up")).toBeEnabled();
});
