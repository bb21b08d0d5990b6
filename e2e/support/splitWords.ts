import type { Page } from "@playwright/test";

/** Lists the words on screen that break across lines for lack of width. */
export function listSplitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const splitWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element?.checkVisibility() || element.closest("[aria-hidden=true]")) continue;
      const text = String(node.textContent);
      // A soft hyphen marks an intended break, and an email address can outgrow any line.
      if (/[\u00AD@]/.test(text)) continue;
      for (const { 0: word, index } of text.matchAll(/\p{L}{2,}/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
        if (lineTops.size > 1) splitWords.push(word);
      }
    }
    return splitWords;
  });
}
