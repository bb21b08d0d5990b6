/** Counts that carry over to a phone. A held request never gets an answer, so no test is timed. */
import {
  expect,
  fillElectricityForm,
  fundWallet,
  getButton,
  getField,
  getText,
  openTab,
  requestSignInOtp,
  signIn,
  test,
} from "./support/app";
import { countMountedRows, LONG_LISTS, openLongHistory } from "./support/longLists";
import { holdRequests, recordRequests, waitForIdleNetwork } from "./support/network";
import { waitForPaint } from "./support/paint";
import { createMsisdn, readOtp } from "./support/simulator";

const MAX_RELAUNCH_REQUESTS = 3;
const MAX_MOUNTED_ROWS = 150;

test("a relaunch sends at most 3 requests", async ({ page }) => {
  const requests = recordRequests(page);
  await signIn(page);
  await waitForIdleNetwork(requests);
  requests.length = 0;

  await page.reload();
  await expect(getButton(page, /^Wallet \d/)).toBeVisible();
  await waitForIdleNetwork(requests);

  expect(requests.map(({ name }) => name)).toContain("GET /home");
  expect(requests.length).toBeLessThanOrEqual(MAX_RELAUNCH_REQUESTS);
});

test("a relaunch shows the wallet balance before any response", async ({ page }) => {
  await signIn(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("500.00");
  await holdRequests(page);

  await page.reload();

  await expect(getButton(page, /^Wallet \d/)).toBeVisible();
});

test("the first Home needs one response after sign-in", async ({ page }) => {
  const msisdn = createMsisdn();
  await requestSignInOtp(page, msisdn);
  await holdRequests(page, ["POST /auth/verify", "GET /home"]);

  await getField(page, "6-digit code").fill(await readOtp(msisdn));

  await expect(getButton(page, /^Wallet \d/)).toBeVisible();
});

test("a tab that was seen before shows its content before any response", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "100");
  await openTab(page, "History");
  await expect(getButton(page, /\+100\.00/)).toBeVisible();
  await openTab(page, "Home");
  await holdRequests(page);

  await openTab(page, "History");

  await expect(getButton(page, /\+100\.00/)).toBeVisible();
});

test("the receipt needs one response after the payment is confirmed", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "100");
  await fillElectricityForm(page, "40");
  await getButton(page, "Confirm").click();
  await holdRequests(page, ["POST /payments"]);

  await getButton(page, /^Pay \d/).click();

  await expect(getText(page, /^Paid$/).first()).toBeVisible();
});

test("a payment refreshes each query once", async ({ page }) => {
  const requests = recordRequests(page);
  await signIn(page);
  await fundWallet(page, "100");
  await fillElectricityForm(page, "40");
  await getButton(page, "Confirm").click();
  await waitForIdleNetwork(requests);
  requests.length = 0;

  await getButton(page, /^Pay \d/).click();
  await expect(getText(page, /^Paid$/).first()).toBeVisible();
  await waitForIdleNetwork(requests);

  const names = requests.map(({ name }) => name);
  expect(names).toContain("GET /home");
  expect(names).toEqual([...new Set(names)]);
});

test("a list that another screen covers mounts a bounded number of rows", async ({ page }) => {
  const rows = await openLongHistory(page);
  await expect(rows.first()).toBeVisible();

  await getButton(page, "Search").click();
  await expect(getField(page, "Name, account number or amount")).toBeVisible();
  await waitForPaint(page);

  expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
});

for (const { name, openList, scrollDirection } of LONG_LISTS) {
  test(`scrolling 5,000 ${name} mounts a bounded number of rows`, async ({ page }) => {
    const rows = await openList(page);

    expect(await countMountedRows(rows, scrollDirection)).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
  });
}
