import type { Page } from "@playwright/test";

import { expect, getButton, getField, getText, openTab, signIn, test } from "../support/app";
import { captureScreen, captureWithText, refetchData } from "../support/capture";
import { DEMO_MSISDN, NO_PACKAGES_MSISDN, signInAgain } from "../support/sampleAccounts";
import {
  addLine,
  creditPoints,
  getRadio,
  getRewardButton,
  openMoreItem,
  readMailOtp,
} from "../support/selfService";
import { createMsisdn, setGatewayFault } from "../support/simulator";
import { API_URL } from "../support/stack";

async function goBack(page: Page): Promise<void> {
  await getButton(page, "Back").click();
}

test("self-service with content", async ({ page }) => {
  await signInAgain(page, DEMO_MSISDN);
  await captureWithText(page, "Your packages", "home-lines");
  await getButton(page, /^Switch line/).click();
  await captureWithText(page, "Zarina", "line-switcher");
  await getButton(page, "Options for Dad").click();
  await captureWithText(page, "Remove line", "line-options");
  await getButton(page, "Remove line").click();
  await captureWithText(page, "Remove Dad?", "line-remove");
  await getButton(page, "Cancel").click();
  await getRadio(page, /^Zarina/).click();
  await getButton(page, /^Data,/).click();
  await captureWithText(page, "At this pace", "packages");
  await goBack(page);
  await getButton(page, /^Switch line/).click();
  await getRadio(page, /^My line/).click();

  await getButton(page, /^Points \d/).click();
  await captureWithText(page, "100 minutes", "points-rewards");
  await getRewardButton(page, "1,024 MB").click();
  await captureWithText(page, "Valid for", "points-confirmation");
  await getButton(page, "Cancel").click();
  await page.getByRole("tab", { name: "History" }).click();
  await captureWithText(page, "Top-up bonus", "points-history");
  await goBack(page);

  await getButton(page, "Usage detail").click();
  await captureWithText(page, "Download PDF", "usage");
  await getButton(page, /^Period/).click();
  await captureWithText(page, "Show usage", "usage-period");
  await getButton(page, "Show usage").click();
  await goBack(page);

  await getButton(page, /^Notifications/).click();
  await captureWithText(page, "Points earned", "notifications");
  await goBack(page);
  await openTab(page, "More");
  await captureWithText(page, "Farid Rahimov", "more");
  await getButton(page, /^Security and devices/).click();
  await captureWithText(page, "iPad Air", "devices");
  await getButton(page, "Sign out all other devices").click();
  await captureWithText(page, "Sign out now", "devices-sign-out");
});

test("profile and settings", async ({ page }) => {
  await signIn(page);
  await openMoreItem(page, "Profile");
  await captureWithText(page, "Not set", "profile");
  await getButton(page, /^Name/).click();
  await captureWithText(page, "First and last name", "profile-name");
  await getField(page, "First and last name").fill("Madina Karimova");
  await getButton(page, "Save").click();
  await getButton(page, /^Email/).click();
  await getField(page, "Email address").fill("madina@");
  await getButton(page, "Get code").click();
  await captureWithText(page, "Enter an email address", "profile-email-invalid");
  await getField(page, "Email address").fill("madina.karimova@example.com");
  await getButton(page, "Get code").click();
  await captureWithText(page, "Enter the code", "profile-email-code");
  await getField(page, "6-digit code").fill(await readMailOtp("madina.karimova@example.com"));
  await captureWithText(page, "Email confirmed", "profile-complete");
  await getButton(page, "Remove email").click();
  await captureWithText(page, "Remove email?", "profile-email-removal");
  await getButton(page, "Cancel").click();
  await goBack(page);
  await getButton(page, "About Navo").click();
  await captureWithText(page, "Version 1", "about");
  await goBack(page);
  await getButton(page, /^Appearance/).click();
  await captureWithText(page, "Dark", "appearance");
  await page.reload();
  await getButton(page, "Sign out").click();
  await captureWithText(page, "Sign out?", "sign-out");
});

test("line access", async ({ page, browser }) => {
  const msisdn = await signIn(page);
  const relativePage = await browser.newPage();
  await signIn(relativePage);
  await addLine(relativePage, msisdn, "Mum");
  await relativePage.close();
  await page.getByRole("alert").filter({ hasText: "Your line was linked" }).click();
  await captureWithText(page, "Revoke", "lines");
  await getButton(page, "Revoke").click();
  await captureWithText(page, "Revoke access?", "line-revoke");
  await getButton(page, "Cancel").click();
  await getButton(page, "Add line").click();
  await getField(page, "Phone number").fill(msisdn);
  await getButton(page, "Get code").click();
  await captureWithText(page, "already in your lines", "line-add");
  await getField(page, "Phone number").fill(createMsisdn());
  await getButton(page, "Get code").click();
  await captureWithText(page, "Enter the code", "line-add-code");
});

test("empty and denied states", async ({ page }) => {
  await page.addInitScript("localStorage.setItem('fake:pushPermission', 'undetermined')");
  await signIn(page);
  await captureWithText(page, "Stay up to date", "notifications-offer");
  await page.evaluate("localStorage.setItem('fake:pushPermission', 'denied')");
  await getButton(page, "Turn on notifications").click();
  await getButton(page, "Notifications").click();
  await captureWithText(page, "No notifications yet", "notifications-denied-empty");
  await goBack(page);
  await addLine(page, NO_PACKAGES_MSISDN, "Spare");
  await getButton(page, /^Data,/).click();
  await captureWithText(page, "Paid from the balance.", "packages-empty");
  await getButton(page, "Usage detail").click();
  await captureWithText(page, "No usage in this period", "usage-empty");
  await goBack(page);
  await goBack(page);
  await getButton(page, /^Points \d/).click();
  await page.getByRole("tab", { name: "History" }).click();
  await captureWithText(page, "Nothing here yet", "points-history-empty");
});

test("billing failures", async ({ page }) => {
  const msisdn = createMsisdn();
  await creditPoints(msisdn, 900);
  await signIn(page, msisdn);
  await getButton(page, /^Points \d/).click();
  await setGatewayFault("billing", "client_error", "-1/rewards");
  await getRewardButton(page, "1,024 MB").click();
  await getButton(page, "Exchange 500 points").click();
  await captureWithText(page, "Your points are back", "points-refused");
  await getButton(page, "Cancel").click();
  await goBack(page);

  await setGatewayFault("billing", "server_error");
  await getButton(page, /^Switch line/).click();
  // The server asks billing again only once its copy of the line has aged.
  await expect(async () => {
    await refetchData(page);
    await expect(getText(page, "aren't updating right now").last()).toBeVisible({ timeout: 2000 });
  }).toPass();
  await captureScreen(page, "line-switcher-stale");
});

test("no rewards, and the most lines", async ({ page }) => {
  await signIn(page);
  await page.route(`${API_URL}/rewards`, (route) => route.fulfill({ json: { items: [] } }));
  await page.goto("/points");
  await captureWithText(page, "No rewards right now", "points-no-rewards");
  await page.goto("/");
  for (const label of ["Mum", "Dad", "Work", "Router"]) await addLine(page, createMsisdn(), label);
  await page.goto("/lines");
  await captureWithText(page, "You can have up to 5 lines", "lines-limit");
});
