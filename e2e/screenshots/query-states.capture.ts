/** The loading, error and offline state of every screen that loads data. */
import type { Locator, Page, Route } from "@playwright/test";

import { expect, getButton, getField, openTab, test } from "../support/app";
import { fetchQrSample } from "../support/camera";
import { captureScreen } from "../support/capture";
import { DEMO_MSISDN, signInAgain } from "../support/sampleAccounts";
import { API_URL } from "../support/stack";

interface DataScreen {
  name: string;
  /** A name in brackets stands for that key of `parameters`. */
  href: string;
  /** Matches the paths of the requests that the screen waits for. */
  apiPath: RegExp;
  /** Reaches a part of the screen that has no address. */
  reveal?: (page: Page) => Promise<void>;
}

const SCREENS: DataScreen[] = [
  { name: "home", href: "/", apiPath: /^\/home/ },
  { name: "wallet", href: "/wallet", apiPath: /^\/(home|cards|templates)/ },
  { name: "history", href: "/history", apiPath: /^\/history/ },
  {
    name: "history-search",
    href: "/history-search",
    apiPath: /^\/history/,
    reveal: (page) => getField(page, "Name, account number or amount").fill("water"),
  },
  { name: "receipt", href: "/receipt/[transaction]", apiPath: /^\/payments/ },
  { name: "recents", href: "/calls?section=recents", apiPath: /^\/calls/ },
  { name: "call-settings", href: "/calls/settings", apiPath: /^\/contacts/ },
  { name: "cards", href: "/cards", apiPath: /^\/cards/ },
  { name: "cashback", href: "/cashback", apiPath: /^\/history/ },
  {
    name: "cashback-rates",
    href: "/cashback",
    apiPath: /^\/providers/,
    reveal: (page) => openTab(page, "Rates"),
  },
  { name: "close-account", href: "/close-account", apiPath: /^\/account/ },
  { name: "devices", href: "/devices", apiPath: /^\/devices/ },
  { name: "fines", href: "/fines/1234AB01", apiPath: /^\/fines/ },
  { name: "fines-search", href: "/fines", apiPath: /^\/vehicles/ },
  { name: "lines", href: "/lines", apiPath: /^\/line/ },
  { name: "move", href: "/move", apiPath: /^\/home/ },
  { name: "notifications", href: "/notifications", apiPath: /^\/notifications/ },
  { name: "packages", href: "/packages", apiPath: /^\/(home|lines)/ },
  { name: "pin", href: "/pin", apiPath: /^\/pin/ },
  { name: "pin-reset", href: "/pin-reset", apiPath: /^\/pin/ },
  { name: "points", href: "/points", apiPath: /^\/rewards/ },
  {
    name: "points-history",
    href: "/points",
    apiPath: /\/points\/entries/,
    reveal: (page) => openTab(page, "History"),
  },
  { name: "profile", href: "/profile", apiPath: /^\/profile/ },
  { name: "provider-form", href: "/providers/electricity", apiPath: /^\/providers/ },
  { name: "providers", href: "/providers", apiPath: /^\/providers/ },
  { name: "qr-payment", href: "/qr/pay?code=[qrCode]", apiPath: /^\/merchants/ },
  { name: "schedule", href: "/schedules/[schedule]", apiPath: /\/runs$/ },
  { name: "schedule-choice", href: "/schedules/new", apiPath: /^\/templates/ },
  { name: "schedule-edit", href: "/schedules/[schedule]/edit", apiPath: /^\/schedules$/ },
  { name: "schedules", href: "/schedules", apiPath: /^\/(schedules|auto-top-ups)/ },
  { name: "support", href: "/chat", apiPath: /^\/home/ },
  { name: "template-form", href: "/templates/edit?templateId=[template]", apiPath: /^\/templates/ },
  { name: "templates", href: "/templates", apiPath: /^\/templates/ },
  { name: "transaction", href: "/transactions/[transaction]", apiPath: /^\/payments/ },
  { name: "usage", href: "/usage", apiPath: /^\/usage/ },
];

/** The forms that load nothing, but cannot be sent offline. */
const FORMS = [
  { name: "add-money", href: "/add-money" },
  { name: "card-form", href: "/cards/new" },
  { name: "line-add", href: "/lines/add" },
  { name: "top-up", href: "/top-up" },
  { name: "transfer", href: "/transfer" },
];

const SERVER_ERROR = {
  status: 500,
  json: { code: "server_error", message: "Something went wrong. Please try again.", details: {} },
};
const SCREENS_TIMEOUT_MS = 900_000;

let parameters: Record<string, string>;

async function openWithoutCache(
  page: Page,
  { href, reveal }: Pick<DataScreen, "href" | "reveal">,
): Promise<void> {
  await page.goto(href.replace(/\[(\w+)\]/, (_, name: string) => String(parameters[name])));
  await reveal?.(page);
}

async function routeRequests(
  page: Page,
  apiPath: RegExp,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.unrouteAll();
  await page.route((url) => url.origin === API_URL && apiPath.test(url.pathname), handleRoute);
}

function getLoadingIndicators(page: Page): Locator {
  return page.getByRole("progressbar", { name: /^Loading/ });
}

test.beforeEach(async ({ page }) => {
  test.setTimeout(SCREENS_TIMEOUT_MS);
  const homeRequest = page.waitForRequest(`${API_URL}/home`, { timeout: SCREENS_TIMEOUT_MS });
  await signInAgain(page, DEMO_MSISDN);
  const headers = (await homeRequest).headers();
  const history = await (await page.request.get(`${API_URL}/history`, { headers })).json();
  const [schedule] = await (await page.request.get(`${API_URL}/schedules`, { headers })).json();
  const qrCode = encodeURIComponent((await fetchQrSample("static")).payload);
  parameters = {
    transaction: history.items[0].id,
    schedule: schedule.id,
    template: schedule.templateId,
    qrCode,
  };
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith("navo:queries:")) localStorage.removeItem(key);
    }
  });
});

test("loading", async ({ page }) => {
  // Stops the skeletons' pulse, which would leave their opacity to chance.
  await page.emulateMedia({ reducedMotion: "reduce" });
  // Disables the app's request timeout, which a capture can outlast.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set: () => undefined });
  });
  for (const { name, apiPath, ...screen } of SCREENS) {
    await routeRequests(page, apiPath, () => undefined);
    await openWithoutCache(page, screen);
    await expect.soft(getLoadingIndicators(page).first(), name).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  }
});

test("error", async ({ page }) => {
  for (const { name, apiPath, ...screen } of SCREENS) {
    await routeRequests(page, apiPath, (route) => route.fulfill(SERVER_ERROR));
    await openWithoutCache(page, screen);
    await expect.soft(getButton(page, "Retry").first(), name).toBeVisible();
    await captureScreen(page, `${name}-error`);
  }
});

test("offline", async ({ page, context }) => {
  for (const { name, ...screen } of [...SCREENS, ...FORMS]) {
    await openWithoutCache(page, screen);
    await expect(page.getByRole("button").first()).toBeVisible();
    await expect(getLoadingIndicators(page)).toHaveCount(0);
    await context.setOffline(true);
    await captureScreen(page, `${name}-offline`);
    await context.setOffline(false);
  }
});
