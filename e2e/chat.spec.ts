import { expect, getButton, getText, signIn, test } from "./support/app";
import { sendChatPhoto, sendChatText } from "./support/chat";
import { sendJson } from "./support/simulator";
import { SIMULATOR_URL } from "./support/stack";

let msisdn: string;

function setManualMode(isOn: boolean): Promise<Response> {
  return sendJson("PUT", `${SIMULATOR_URL}/support/manual-mode`, { isOn });
}

test.beforeEach(async ({ page }) => {
  msisdn = await signIn(page);
  await getButton(page, "Chat").click();
  await expect(getText(page, "How can we help?")).toBeVisible();
});
test.afterEach(() => setManualMode(false));

test("the agent answers a message and a photo", async ({ page }) => {
  await sendChatText(page, "My internet is slow");
  await expect(getText(page, "Thanks for your message")).toBeVisible();

  await sendChatPhoto(page);

  await expect(getText(page, "Thanks for the photo")).toBeVisible();
  await expect(getButton(page, "Photo").locator("img")).toHaveJSProperty("naturalWidth", 1024);
});

test("an agent's reply from the simulator's page keeps markup as text", async ({
  page,
  context,
}) => {
  await setManualMode(true);
  await sendChatText(page, "<b>Hello</b>");
  const simulatorPage = await context.newPage();
  await simulatorPage.goto(SIMULATOR_URL);
  const thread = simulatorPage.locator("#threads li", { hasText: msisdn });
  await expect(thread.getByText("<b>Hello</b>")).toBeVisible();

  await thread.getByLabel("Reply").fill("<i>Hi</i>");
  await thread.locator("input[type=file]").setInputFiles("mobile/assets/splash.png");
  await thread.getByRole("button", { name: "Send" }).click();

  await expect(getText(page, "<i>Hi</i>")).toBeVisible();
  await expect(getButton(page, "Photo").locator("img")).toHaveJSProperty("naturalWidth", 512);
});

test("a reply that arrives while the chat is closed shows a badge and a push", async ({ page }) => {
  await setManualMode(true);
  await sendChatText(page, "Hello");
  await getButton(page, "Back").click();

  await setManualMode(false);

  await expect(getButton(page, "Chat, 1")).toBeVisible();
  await expect(page.getByRole("alert").getByText("You have a new reply.")).toBeVisible();
});

test("three offline messages arrive once each, in order, after a reload", async ({
  page,
  context,
}) => {
  await setManualMode(true);
  await context.setOffline(true);
  await expect(getText(page, "No connection.")).toBeVisible();
  for (const text of ["One", "Two", "Three"]) await sendChatText(page, text);
  await expect(getText(page, "Waiting for connection")).toHaveCount(3);
  await page.goto("about:blank");

  await context.setOffline(false);
  await page.goto("/chat");

  await expect(page.getByRole("img", { name: /^Sent/ })).toHaveCount(3);
  const threads: { msisdn: string; messages: { text: string }[] }[] = await (
    await fetch(`${SIMULATOR_URL}/support/threads`)
  ).json();
  const texts = threads
    .find((thread) => thread.msisdn === msisdn)
    ?.messages.map(({ text }) => text);
  expect(texts).toEqual(["One", "Two", "Three"]);
});
