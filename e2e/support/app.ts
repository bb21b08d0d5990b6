import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";

import { clearFaults, createMsisdn, readOtp } from "./simulator";

export { expect };

export const test = baseTest.extend<{ faultCleanup: void }>({
  faultCleanup: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, runTest) => {
      await runTest();
      await clearFaults();
    },
    { auto: true },
  ],
});

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Screens under the top one stay in the DOM, so text is matched among visible elements. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();
}

export async function requestSignInOtp(page: Page, msisdn: string): Promise<void> {
  await page.goto("/");
  await getField(page, "Phone number").fill(msisdn);
  await getButton(page, "Get code").click();
  await expect(getField(page, "6-digit code")).toBeVisible();
}

export async function signIn(page: Page, msisdn = createMsisdn()): Promise<string> {
  await requestSignInOtp(page, msisdn);
  await getField(page, "6-digit code").fill(await readOtp(msisdn));
  await expect(getButton(page, /^Wallet \d/)).toBeVisible();
  return msisdn;
}

/** Presses Confirm on a payment form, then the sheet's button. */
export async function confirmPayment(page: Page): Promise<void> {
  await getButton(page, "Confirm").click();
  await getButton(page, /^(Pay|Move|Send) \d/).click();
}

/** Moves `amount` from the phone balance, and ends on the Wallet tab. */
export async function fundWallet(page: Page, amount: string): Promise<void> {
  await openTab(page, "Wallet");
  await getButton(page, "Move").click();
  await getField(page, "Amount").fill(amount);
  await confirmPayment(page);
  await expect(getText(page, "Added to your wallet")).toBeVisible();
  await getButton(page, "Done").click();
}

/** Starts on the Wallet tab. */
export async function fillElectricityForm(
  page: Page,
  amount: string,
  accountNumber = "1042 7788",
): Promise<void> {
  await getButton(page, "Utilities").click();
  await getButton(page, "Electricity").click();
  await getField(page, "Account number").fill(accountNumber);
  await getField(page, "Amount").fill(amount);
}
