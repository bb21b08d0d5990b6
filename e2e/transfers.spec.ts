import {
  confirmPayment,
  expect,
  fillElectricityForm,
  fundWallet,
  getButton,
  getText,
  openTab,
  signIn,
  test,
} from "./support/app";
import {
  CARD_NUMBER,
  createPin,
  DOMESTIC_CARD_NUMBER,
  fillTransferForm,
  FOREIGN_CARD_NUMBER,
  PIN,
  searchFines,
  submitCardForm,
} from "./support/cards";
import { sendJson } from "./support/simulator";
import { API_URL, SIMULATOR_URL } from "./support/stack";

test("a new card sends a domestic transfer, and the app stores neither number", async ({
  page,
}) => {
  const msisdn = await signIn(page);
  await fillTransferForm(page, DOMESTIC_CARD_NUMBER, "200");
  await getButton(page, "Change").click();
  await getButton(page, "New card").click();
  await submitCardForm(page, msisdn);
  await expect(getText(page, "Korti Milli •••• 4417")).toBeVisible();
  await expect(getText(page, /^Total 202\.00/)).toBeVisible();

  await confirmPayment(page);
  await createPin(page);

  await expect(page.getByRole("heading", { name: "Sent" })).toBeVisible();
  const storage = await page.evaluate(
    "JSON.stringify([localStorage, sessionStorage, location.href])",
  );
  expect(storage).toContain("navo:queries");
  for (const number of [CARD_NUMBER, DOMESTIC_CARD_NUMBER]) {
    expect(storage).not.toMatch(new RegExp(number.replaceAll(" ", " ?")));
  }
  expect(storage).not.toMatch(/securityCode|"739\\*"/);
});

test("an expired foreign quote is replaced before the user confirms again", async ({ page }) => {
  await signIn(page);
  await fundWallet(page, "200");
  const quoteResponse = page.waitForResponse(
    (response) => response.url().endsWith("/quotes") && response.request().method() === "POST",
  );
  await fillTransferForm(page, FOREIGN_CARD_NUMBER, "100");
  await expect(getText(page, "Visa · Kazakhstan · KZT")).toBeVisible();
  await expect(getText(page, /^4,830\.00\sKZT/)).toBeVisible();
  await sendJson("POST", `${API_URL}/dev/quotes/${(await (await quoteResponse).json()).id}/expire`);

  await confirmPayment(page);
  await createPin(page);
  await expect(getText(page, "This price has expired")).toBeVisible();
  await getButton(page, /^Send 101\.50/).click();
  await page.getByLabel("Enter your PIN").fill(PIN);

  await expect(page.getByRole("heading", { name: "Sent" })).toBeVisible();
  await expect(getText(page, /^98\.50\sTJS/)).toBeVisible();
});

test("the receiver of a wallet transfer sees it without refreshing", async ({ page, browser }) => {
  const receiverPage = await (await browser.newContext()).newPage();
  const receiverMsisdn = await signIn(receiverPage);
  await signIn(page);
  await fundWallet(page, "100");

  await fillTransferForm(page, receiverMsisdn, "30");
  await confirmPayment(page);
  await createPin(page);

  await expect(getButton(receiverPage, "Wallet 30.00")).toBeVisible();
  await receiverPage.context().close();
});

test("a saved card funds the wallet", async ({ page }) => {
  const msisdn = await signIn(page);
  await openTab(page, "Wallet");
  await getButton(page, /^Add card/).click();
  await submitCardForm(page, msisdn);
  await expect(getButton(page, /^Korti Milli •••• 4417/)).toBeVisible();

  await getButton(page, "Add money").click();
  await page.getByRole("radio", { name: "200" }).click();
  await confirmPayment(page);

  await expect(getText(page, "Added to your wallet")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getText(page, "Korti Milli •••• 4417")).toBeVisible();
});

test("of two fines, one is paid and one is refused", async ({ page }) => {
  const msisdn = await signIn(page);
  await fundWallet(page, "200");
  await searchFines(page, `7${msisdn.slice(-3)} ab 01`);
  await page.getByRole("checkbox", { name: /^Speeding/ }).click();
  await page.getByRole("checkbox", { name: /^Illegal parking/ }).click();
  await expect(getText(page, /^Total 117\.00/)).toBeVisible();

  await confirmPayment(page);

  await expect(getButton(page, /^Speeding, Paid/)).toBeVisible();
  await expect(getButton(page, /^Illegal parking, Failed/)).toBeVisible();
  await getButton(page, "Done").click();
  await expect(getText(page, /^124\.00\s+TJS/)).toBeVisible();
});

test("a refund on the simulator's page reverses the open receipt", async ({ page, context }) => {
  await signIn(page);
  await fundWallet(page, "100");
  await fillElectricityForm(page, "40");
  await confirmPayment(page);
  await expect(page.getByRole("heading", { name: "Paid" })).toBeVisible();

  const simulatorPage = await context.newPage();
  await simulatorPage.goto(SIMULATOR_URL);
  await getButton(simulatorPage, "Refund").first().click();

  await expect(page.getByRole("heading", { name: "Refunded" })).toBeVisible();
  await expect(getText(page, /^100\.00\sTJS/)).toBeVisible();
});
