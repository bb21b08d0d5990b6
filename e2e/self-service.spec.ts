import { expect, getButton, getField, getText, openTab, signIn, test } from "./support/app";
import {
  addLine,
  creditPoints,
  getRadio,
  getRewardButton,
  openMoreItem,
  readMailOtp,
  setUsageRecordCount,
} from "./support/selfService";
import { clearFaults, createMsisdn, setGatewayFault } from "./support/simulator";

const SOCIAL_TARIFF_MSISDN = "+992907654321";
const DAY_MS = 24 * 60 * 60 * 1000;

function formatPastDay(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toLocaleDateString("sv", {
    timeZone: "Asia/Dushanbe",
  });
}

test("acceptance 3, switch lines: the package balances change to that line", async ({ page }) => {
  await signIn(page);
  await addLine(page, SOCIAL_TARIFF_MSISDN, "Zarina");
  await getButton(page, /^Switch line/).click();
  await getRadio(page, /^My line/).click();
  await expect(getText(page, "12,480")).toBeVisible();

  await getButton(page, /^Switch line/).click();
  await getRadio(page, /^Zarina/).click();

  await expect(getText(page, "5,198")).toBeVisible();
  await expect(getText(page, "12,480")).toBeHidden();
});

test("a holder revokes a link, and the other phone leaves the line", async ({ page, browser }) => {
  const holderPage = await browser.newPage();
  const holderMsisdn = await signIn(holderPage);
  await signIn(page);
  await addLine(page, holderMsisdn, "Dad");

  await holderPage.getByRole("alert").filter({ hasText: "Your line was linked" }).click();
  await getButton(holderPage, "Revoke").click();
  await getButton(holderPage, "Revoke access").click();

  await expect(getButton(page, /^Switch line, My line/)).toBeVisible();
  await holderPage.close();
});

test("acceptance 9, usage detail limit: 4 days ago cannot be picked", async ({ page }) => {
  await signIn(page);
  await getButton(page, "Usage detail").click();
  await getButton(page, /^Period/).click();

  await page.getByRole("group", { name: "From" }).getByRole("button").click();

  await expect(getButton(page, formatPastDay(4))).toBeDisabled();
  await expect(getButton(page, formatPastDay(3))).toBeEnabled();
});

test("acceptance 9, usage detail: Download PDF shares all 2,000 records", async ({ page }) => {
  await setUsageRecordCount(await signIn(page), 2000);
  await getButton(page, "Usage detail").click();

  await getButton(page, "Download PDF").click();

  const preview = page.getByRole("dialog", { name: "Share sheet" }).frameLocator("iframe");
  await expect(preview.locator("thead + tbody tr")).toHaveCount(2000);
});

test("usage detail loads after Retry once billing is back", async ({ page }) => {
  await signIn(page);
  await setGatewayFault("billing", "server_error");
  await getButton(page, "Usage detail").click();
  await expect(getText(page, "isn't answering right now")).toBeVisible();
  await clearFaults();

  await getButton(page, "Retry").click();

  await expect(getButton(page, "Download PDF")).toBeVisible();
});

test("a push opens Points, where an exchange adds a package", async ({ page }) => {
  await creditPoints(await signIn(page), 800);
  await page.getByRole("alert").filter({ hasText: "Points earned" }).click();

  await getRewardButton(page, "1,024 MB").click();
  await getButton(page, "Exchange 500 points").click();

  await expect(getButton(page, "100 more needed")).toBeDisabled();
  await getButton(page, "Back").click();
  await expect(getText(page, "13,504")).toBeVisible();
});

test("a push arrives in the language that the user switched to", async ({ page }) => {
  const msisdn = await signIn(page);
  await openMoreItem(page, /^Language/);
  const report = page.waitForResponse((response) => response.request().method() === "PATCH");
  await getRadio(page, "Русский").click();
  await report;

  await creditPoints(msisdn, 50);

  await expect(page.getByRole("alert").filter({ hasText: "Начислены баллы" })).toBeVisible();
});

test("an email address is confirmed by its code", async ({ page }) => {
  const email = `${createMsisdn().slice(1)}@example.com`;
  await signIn(page);
  await openTab(page, "More");
  await getButton(page, "Profile").click();
  await getButton(page, /^Email/).click();
  await getField(page, "Email address").fill(email);
  await getButton(page, "Get code").click();
  await expect(getField(page, "6-digit code")).toBeVisible();

  await getField(page, "6-digit code").fill(await readMailOtp(email));

  await expect(getButton(page, `Email, ${email}`)).toBeVisible();
});
