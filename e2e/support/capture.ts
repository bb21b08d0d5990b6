import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { getText } from "./app";
import { listSplitWords } from "./splitWords";
import { setTextScale } from "./textScale";

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const HIDE_PUSH_BANNERS = "body > [role=alert] { display: none; }";

// The last variant is the one in which a test carries on.
const VARIANTS = [
  { suffix: "ru-320", colorScheme: "light", language: "ru", viewport: SMALL_PHONE, textScale: 1 },
  { suffix: "tg-320", colorScheme: "light", language: "tg", viewport: SMALL_PHONE, textScale: 1 },
  { suffix: "large-text", colorScheme: "light", language: "en", viewport: PHONE, textScale: 2 },
  { suffix: "dark", colorScheme: "dark", language: "en", viewport: PHONE, textScale: 1 },
  { suffix: "light", colorScheme: "light", language: "en", viewport: PHONE, textScale: 1 },
] as const;

/**
 * Reanimated animates by changing styles from JavaScript, so the browser cannot report the end.
 * This resolves after `idleFrameCount` frames without a change, or after `timeoutMs` for a loop.
 */
function waitForIdleDom(page: Page): Promise<void> {
  return page.evaluate(
    async ({ idleFrameCount, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let frameCount = 0;
      const observer = new MutationObserver(() => (frameCount = 0));
      observer.observe(document.body, { subtree: true, attributes: true, childList: true });
      while (frameCount++ < idleFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleFrameCount: 6, timeoutMs: 900 },
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
}

/** A shorter viewport makes the browser scroll clipped containers to the focused input. */
function resetClippedScroll(page: Page): Promise<void> {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll("*")) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === "hidden") {
        element.scrollTop = 0;
      }
    }
  });
}

/** Saves the current screen in each variant, and checks it with axe and for split words. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForIdleDom(page);
  for (const { suffix, colorScheme, language, viewport, textScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(`changeLanguage("${language}")`);
    // A change of language refetches data, and text that mounts later would not be scaled.
    if (textScale > 1) await waitForIdleDom(page);
    await setTextScale(page, textScale);
    await waitForIdleDom(page);
    await resetClippedScroll(page);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png`, style: HIDE_PUSH_BANNERS });
    expect.soft(await listSplitWords(page), `split words on ${name}.${suffix}`).toEqual([]);
  }
  expect.soft(await listSeriousViolations(page), `axe on ${name}`).toEqual([]);
}

/** Captures the screen once it shows `text`. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Refetches the screen's data without a page load, as setting the language does. */
export async function refetchData(page: Page): Promise<void> {
  await page.evaluate(`changeLanguage("en")`);
}
