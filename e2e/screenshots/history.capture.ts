import {
  expect,
  fundWallet,
  getButton,
  getField,
  getText,
  openTab,
  signIn,
  test,
} from "../support/app";
import { captureScreen, captureWithText } from "../support/capture";
import { DEMO_MSISDN, signInAgain } from "../support/sampleAccounts";
import { sendChatPhoto, sendChatText } from "../support/chat";
import { exhaustSchedule, payElectricity, saveSchedule } from "../support/history";
import { setRouteFault } from "../support/simulator";

test("the demo account's money", async ({ page }) => {
  await signInAgain(page, DEMO_MSISDN);
  await getButton(page, /^Cashback \d/).click();
  await captureScreen(page, "cashback");
  await page.getByRole("tab", { name: "Rates" }).click();
  await captureScreen(page, "cashback-rates");
  await getButton(page, "Transfer to wallet").click();
  await captureWithText(page, /^Move \d/, "cashback-confirmation");
  await page.goto("/wallet");
  await captureScreen(page, "demo-wallet");
  await page.goto("/templates");
  await captureScreen(page, "templates");
  await getButton(page, "Edit Water").click();
  await captureScreen(page, "template-form");
  await getButton(page, "Delete").click();
  await captureWithText(page, "Delete this saved payment?", "template-removal");
  await page.goto("/cards");
  await getText(page, "This card can't pay any more").scrollIntoViewIfNeeded();
  await captureScreen(page, "cards-expired");
  await page.goto("/schedules");
  await captureScreen(page, "schedules");
  await getButton(page, "Dad, Off").click();
  await captureScreen(page, "auto-top-up");
  await page.goto("/schedules/new");
  await captureScreen(page, "schedule-choice");
  await page.goto("/history");
  await captureScreen(page, "history");
  await getButton(page, "Search").click();
  await captureScreen(page, "history-search-prompt");
  await getField(page, "Name, account number or amount").fill("zzz");
  await captureWithText(page, "Nothing found", "history-search-empty");
  await getField(page, "Name, account number or amount").fill("electr");
  await expect(getButton(page, /^Electricity, Utilities/).first()).toBeVisible();
  await captureScreen(page, "history-search");
  await getButton(page, /^Electricity, Utilities/)
    .first()
    .click();
  await captureScreen(page, "transaction");
  await page.goto("/history");
  await page.getByRole("radio", { name: "Utilities" }).click();
  await expect(
    getButton(page, /^Water, Utilities/).or(getText(page, "No operations")),
  ).toBeVisible();
  await captureScreen(page, "history-category");
});

test("empty states and a failed schedule", async ({ page }) => {
  await signIn(page);
  for (const route of ["history", "cashback", "templates", "schedules", "schedules/new"]) {
    await page.goto(`/${route}`);
    await captureScreen(page, `${route.replace("/", "-")}-empty`);
  }
  await page.goto("/");
  await fundWallet(page, "50");
  await payElectricity(page);
  await getButton(page, "Make automatic").click();
  await captureScreen(page, "schedule-form");
  const scheduleId = await saveSchedule(page);
  await page.goto("/schedules");
  await exhaustSchedule(page, scheduleId);
  await page.reload();
  await captureScreen(page, "schedules-failed");
  await getButton(page, /^Electricity, Monthly/).click();
  await captureScreen(page, "schedule");
  await getButton(page, "Edit").click();
  await captureWithText(page, "Edit recurring payment", "schedule-edit");
  await getButton(page, "Back").click();
  await getButton(page, "Delete").click();
  await captureWithText(page, "Delete this recurring payment?", "schedule-removal");
});

test("chat", async ({ page, context }) => {
  await signIn(page);
  await getButton(page, "Chat").click();
  await captureScreen(page, "chat-empty");
  await getButton(page, "Back").click();
  await fundWallet(page, "50");
  await payElectricity(page);
  await getButton(page, "Done").click();
  await openTab(page, "History");
  await getButton(page, /^Electricity, Utilities/).click();
  await getButton(page, "Report a problem").click();
  await captureScreen(page, "chat-attachment");
  await sendChatText(page, "I paid for electricity but the meter still shows a debt.");
  await expect(getText(page, "I can see the payment")).toBeVisible();
  await getButton(page, "Add a photo").click();
  await captureWithText(page, "Choose from library", "chat-photo-source");
  await page.evaluate(() => localStorage.setItem("dev:cameraPermission", "denied"));
  await getButton(page, "Take a photo").click();
  await captureWithText(page, "Camera access is off", "chat-camera-denied");
  await page.reload();
  await setRouteFault("/chat/upload", "server_error");
  await sendChatPhoto(page);
  await expect(getButton(page, "Delete message")).toBeVisible();
  await captureScreen(page, "chat");
  await context.setOffline(true);
  await sendChatText(page, "One moment, taking it again");
  await captureScreen(page, "chat-offline");
  await getButton(page, "Photo").click();
  await captureScreen(page, "chat-photo");
});
