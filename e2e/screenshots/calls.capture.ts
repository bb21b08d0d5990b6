import { expect, getButton, getField, getText, openTab, signIn, test } from "../support/app";
import {
  connectCall,
  dialMadina,
  FAKE_MICROPHONE_OPTIONS,
  openCalls,
  setContacts,
  signInPair,
} from "../support/calls";
import { captureScreen, captureWithText } from "../support/capture";
import { DEMO_MSISDN, NO_PACKAGES_MSISDN, signInAgain } from "../support/sampleAccounts";
import { setRouteFault } from "../support/simulator";

test.use(FAKE_MICROPHONE_OPTIONS);

test("dialer", async ({ page }) => {
  await signInAgain(page, DEMO_MSISDN);
  await openTab(page, "Calls");
  await captureScreen(page, "keypad-empty");
  await openTab(page, "Contacts");
  await captureScreen(page, "contacts-request");
  page.once("dialog", (dialog) => void dialog.accept());
  await getButton(page, "Continue").click();
  await expect(getButton(page, /^Madina.*Uses Navo/)).toBeVisible();
  await captureScreen(page, "contacts");
  await getButton(page, /^Dad/).click();
  await captureScreen(page, "contact-numbers");

  await page.goto("/calls");
  for (const key of "918004455") await getButton(page, key).click();
  await openTab(page, "Internet");
  await captureScreen(page, "keypad");
  await getButton(page, "Delete").click();
  await getButton(page, "6").click();
  await getButton(page, "Call").click();
  await captureScreen(page, "keypad-not-contact");

  await page.goto("/calls?section=recents");
  await expect(getButton(page, /^Details of/).first()).toBeVisible();
  await captureScreen(page, "recents");
  await page.context().setOffline(true);
  await getButton(page, /^Details of/)
    .first()
    .click();
  await captureScreen(page, "recent-details-offline");
});

test("dialer states", async ({ page }) => {
  await setContacts(page, "denied");
  await signInAgain(page, NO_PACKAGES_MSISDN);
  await openCalls(page, "Contacts");
  await captureScreen(page, "contacts-denied");
  await openTab(page, "Recents");
  await captureWithText(page, "No calls here yet", "recents-empty");

  await setContacts(page, "limited");
  await setRouteFault("/contacts/match", "server_error");
  await page.goto("/calls?section=contacts");
  await getField(page, "Search by name or number").fill("чамшед");
  await captureScreen(page, "contacts-limited-sync-error");
  await setContacts(page, "granted", []);
  await page.reload();
  await captureWithText(page, "No contacts yet", "contacts-empty");
});

test("internet call obstacles", async ({ page, context }) => {
  async function dialNonUser(): Promise<void> {
    await page.goto("/calls");
    for (const key of "887001122") await getButton(page, key).click();
    await openTab(page, "Internet");
  }

  await setContacts(page, "denied");
  await signIn(page);
  await dialNonUser();
  await getButton(page, "Call").click();
  await captureWithText(page, "Internet calls need your contacts", "keypad-no-access");
  await setContacts(page, "granted", [{ name: "Dad", numbers: ["887001122"] }]);
  await dialNonUser();
  await getButton(page, "Call").click();
  await captureWithText(page, "Not on Navo", "keypad-not-app-user");
  await dialNonUser();
  await context.setOffline(true);
  await getButton(page, "Call").click();
  await captureWithText(page, "Internet calls will work again", "keypad-offline");
});

test("reconnecting call", async ({ page, browser }) => {
  await connectCall(page, await signInPair(page, browser));
  await page.evaluate(() => {
    for (const connection of window.peerConnections) {
      Object.defineProperty(connection, "connectionState", { value: "disconnected" });
      connection.dispatchEvent(new Event("connectionstatechange"));
    }
  });
  await captureWithText(page, "Reconnecting…", "call-reconnecting");
});

test("internet call", async ({ page, browser }) => {
  const callee = await signInPair(page, browser);
  await dialMadina(page);
  await Promise.all([captureScreen(page, "call-ringing"), captureScreen(callee, "call-incoming")]);
  await getButton(callee, "Accept").click();
  await callee.getByRole("switch", { name: "Keypad" }).click();
  for (const key of "142#") await getButton(callee, key).click();
  await Promise.all([captureScreen(page, "call-connected"), captureScreen(callee, "call-keypad")]);

  await getButton(callee, "Hide the call").click();
  await page.getByRole("switch", { name: "Mute" }).click();
  await page.evaluate(
    `void (peerConnections[0].getStats = async () => [{ type: "remote-inbound-rtp", roundTripTime: 2 }])`,
  );
  await expect(getText(page, "Weak connection")).toBeVisible();
  await Promise.all([captureScreen(page, "call-weak"), captureScreen(callee, "call-bar")]);

  await callee.reload();
  await captureWithText(page, "Connection lost", "call-lost");
  await page.evaluate(
    `void (navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("", "NotAllowedError")))`,
  );
  await getButton(page, "Call again").click();
  await captureScreen(page, "call-microphone-denied");

  await openCalls(callee, "Recents");
  await getButton(callee, "Details of Farid").click();
  await captureScreen(callee, "contact-app-user");
  await getButton(callee, "Block internet calls").click();
  await expect(getButton(callee, "Unblock")).toBeVisible();
  await callee.goto("/calls/settings");
  await expect(getButton(callee, "Unblock")).toBeVisible();
  await captureScreen(callee, "call-settings");
});

test("contact picker", async ({ page }) => {
  await setContacts(page, "granted");
  await signIn(page);
  await getButton(page, "Top up").click();
  await getButton(page, "Choose a contact").click();
  await captureWithText(page, "Alisher Nazarov", "contact-picker");
  await getField(page, "Search by name or number").fill("zzz");
  await captureWithText(page, "Nobody found", "contact-picker-no-match");
  await setContacts(page, "denied");
  await page.reload();
  await captureWithText(page, "Contacts are turned off", "contact-picker-denied");
  await page.goto("/calls/settings");
  await captureWithText(page, "Nobody is blocked", "call-settings-empty");
});
