import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { setTextScale } from "./textScale";

const VARIANTS = [
  { suffix: "ru-320", colorScheme: "light", language: "ru", width: 320, height: 640 },
  { suffix: "tg-320", colorScheme: "light", language: "tg", width: 320, height: 640 },
  { suffix: "dark", colorScheme: "dark", language: "en", width: 390, height: 844 },
  { suffix: "light", colorScheme: "light", language: "en", width: 390, height: 844 },
] as const;

// Reanimated drives its animations from JavaScript, so the browser cannot report their end.
const ANIMATION_SETTLE_MS = 450;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

/** Saves the current screen in each variant, and checks it with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { suffix, colorScheme, language, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(`changeLanguage("${language}")`);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
  await setTextScale(page, 2);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: `screenshots/${name}.large-text.png` });
  await setTextScale(page, 1);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
}
