import { confirmPayment, expect, getButton, getField, getText, signIn, test } from "./support/app";
import { PIN } from "./support/cards";
import { sendChatText } from "./support/chat";
import { createAccountWithPin, signInAfterSimChange } from "./support/security";

test("a new device enters the PIN at its first money operation", async ({ page }) => {
  await signIn(page, await createAccountWithPin(PIN));
  await page.goto("/move");
  await getField(page, "Amount").fill("20");
  await confirmPayment(page);

  await page.getByLabel("Enter your PIN").fill(PIN);

  await expect(page).toHaveURL(/\/receipt\//);
});

test("after a SIM change, chat works and the PIN opens the rest", async ({ page }) => {
  await signInAfterSimChange(page, await createAccountWithPin(PIN));
  await getButton(page, /^Support/).click();
  await sendChatText(page, "I replaced my SIM");
  await expect(getText(page, "I replaced my SIM")).toBeVisible();
  await getButton(page, "Back").click();

  await getButton(page, "Unlock now with PIN").click();
  await page.getByLabel("Enter your PIN").fill(PIN);

  await expect(getButton(page, /^Wallet \d/)).toBeVisible();
});
