import type { Page } from "@playwright/test";

import { getButton, openTab, test } from "../support/app";
import { DEMO_MSISDN, signInAgain } from "../support/sampleAccounts";

/** Prints the document in the open share sheet, and closes the sheet. */
async function savePdf(page: Page, name: string): Promise<void> {
  const shareSheet = page.getByRole("dialog", { name: "Share sheet" });
  const html = await shareSheet.locator("iframe").getAttribute("srcdoc");
  const printPage = await page.context().newPage();
  await printPage.setContent(String(html));
  await printPage.pdf({ path: `screenshots/${name}.pdf`, format: "A4" });
  await printPage.close();
  await shareSheet.getByRole("button", { name: "Close" }).click();
}

test("documents", async ({ page }) => {
  await signInAgain(page, DEMO_MSISDN);
  await getButton(page, "Usage detail").click();
  await getButton(page, "Download PDF").click();
  await savePdf(page, "usage");
  await getButton(page, "Back").click();

  await openTab(page, "History");
  await getButton(page, "Previous month").click();
  await getButton(page, "Download statement").click();
  await savePdf(page, "statement");

  await getButton(page, /^Electricity, Utilities/)
    .first()
    .click();
  await getButton(page, "Share").click();
  await savePdf(page, "receipt");
});
