/** Each `open…` function signs in and shows a list of ROW_COUNT rows. It returns their locator. */
import type { Locator, Page } from "@playwright/test";

import { expect, fundWallet, getButton, getText, openTab, signIn } from "./app";
import { openCalls, setContacts } from "./calls";
import { API_URL } from "./stack";

const ROW_COUNT = 5000;
const SCROLL_STEP_COUNT = 10;
const SCROLL_STEP_PIXELS = 2000;

function buildRows<Row>(buildRow: (index: number) => Row): Row[] {
  return Array.from({ length: ROW_COUNT }, (_, index) => buildRow(index));
}

export async function openLongContactList(page: Page): Promise<Locator> {
  const contacts = buildRows((index) => ({
    name: `Contact ${index}`,
    numbers: [`92 ${1_000_000 + index}`],
  }));
  await setContacts(page, "granted", contacts);
  await signIn(page);
  await openCalls(page, "Contacts");
  return page.getByText(/^Contact \d+$/);
}

/** The rows arrive in one page, which leaves the list as scrolling through every page would. */
export async function openLongHistory(page: Page): Promise<Locator> {
  await page.route(
    (url) => url.origin === API_URL && url.pathname === "/history",
    async (route) => {
      const response = await route.fetch();
      const body = await response.json();
      const items = buildRows((index) => ({
        ...body.items[0],
        id: `transaction-${index}`,
        kind: "payment",
        counterparty: `Payee ${index}`,
      }));
      await route.fulfill({ response, json: body.items[0] ? { ...body, items } : body });
    },
  );
  await signIn(page);
  await fundWallet(page, "100");
  await openTab(page, "History");
  return page.getByText(/^Payee \d+$/);
}

export async function openLongThread(page: Page): Promise<Locator> {
  const messages = buildRows((index) => ({
    id: `message-${index}`,
    clientId: `message-${index}`,
    threadId: "thread-1",
    sequence: index + 1,
    from: "agent",
    text: `Reply ${index}`,
    transaction: null,
    sentAt: new Date().toISOString(),
  }));
  await page.routeWebSocket(/socket\.io/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      socket.send(String(frame).replace(/(?<="messages": ?)\[\]/, JSON.stringify(messages)));
    });
  });
  await signIn(page);
  await getButton(page, "Chat").click();
  await expect(getText(page, `Reply ${ROW_COUNT - 1}`)).toBeVisible();
  return page.getByText(/^Reply \d+$/);
}

export const LONG_LISTS = [
  { name: "contacts", openList: openLongContactList, scrollDirection: 1 },
  { name: "history rows", openList: openLongHistory, scrollDirection: 1 },
  { name: "messages", openList: openLongThread, scrollDirection: -1 },
];

/** Scrolls the list, and returns the most rows that were mounted at once. */
export async function countMountedRows(rows: Locator, scrollDirection: number): Promise<number> {
  const page = rows.page();
  await rows.first().hover();
  const rowCounts: number[] = [];
  for (let step = 0; step < SCROLL_STEP_COUNT; step++) {
    const previousTexts = await rows.allTextContents();
    await page.mouse.wheel(0, scrollDirection * SCROLL_STEP_PIXELS);
    await expect.poll(() => rows.allTextContents()).not.toEqual(previousTexts);
    rowCounts.push(await rows.count());
  }
  return Math.max(...rowCounts);
}
