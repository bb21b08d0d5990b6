import type { Page } from "@playwright/test";

import { getButton, getField } from "./app";

export async function sendChatText(page: Page, text: string): Promise<void> {
  await getField(page, "Message").fill(text);
  await getButton(page, "Send").click();
}

export async function sendChatPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Add a photo").click();
  await getButton(page, "Choose from library").click();
  await (await fileChooser).setFiles("mobile/assets/icon.png");
}
