import type { Page } from "@playwright/test";

/**
 * Scales text as a phone's font setting does, within each element's `maxFontSizeMultiplier` and
 * `allowFontScaling`, which react-native-web ignores. A scale of 1 undoes it.
 */
export function setTextScale(page: Page, textScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>("[dir=auto], span, input, textarea"),
    ];
    for (const element of elements) {
      if (element.dataset.unscaled === undefined) continue;
      [element.style.fontSize = "", element.style.lineHeight = ""] =
        element.dataset.unscaled.split("|");
      delete element.dataset.unscaled;
    }
    if (scale === 1) return;

    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      let factor = scale;
      let fiber = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))?.[1];
      // The props are on the components between the element and its parent element.
      for (fiber = fiber?.return; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        factor = Math.min(factor, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
      }
      element.dataset.unscaled = `${element.style.fontSize}|${element.style.lineHeight}`;
      element.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
    }
  }, textScale);
}
