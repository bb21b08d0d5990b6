import { setTimeout } from "node:timers/promises";

import type { Page, Request } from "@playwright/test";

import { API_URL } from "./stack";

export interface RequestRecord {
  /** For example "GET /home". */
  name: string;
  /** 1, plus the deepest request that had finished when this one started. */
  depth: number;
  isFinished: boolean;
}

function formatRequest(request: Request): string {
  return `${request.method()} ${new URL(request.url()).pathname}`;
}

export function countRoundTrips(records: RequestRecord[]): number {
  return Math.max(0, ...records.filter((record) => record.isFinished).map(({ depth }) => depth));
}

/** Returns an array that grows with each API request. Empty it to start a new count. */
export function recordRequests(page: Page): RequestRecord[] {
  const records: RequestRecord[] = [];
  const recordsByRequest = new WeakMap<Request, RequestRecord>();
  page.on("request", (request) => {
    if (!request.url().startsWith(API_URL)) return;
    const depth = countRoundTrips(records) + 1;
    const record = { name: formatRequest(request), depth, isFinished: false };
    records.push(record);
    recordsByRequest.set(request, record);
  });
  function finishRequest(request: Request): void {
    const record = recordsByRequest.get(request);
    if (record) record.isFinished = true;
  }
  page.on("response", (response) => finishRequest(response.request()));
  page.on("requestfailed", finishRequest);
  return records;
}

/** Resolves once no request has been pending for `idleMs`. */
export async function waitForIdleNetwork(records: RequestRecord[], idleMs = 500): Promise<void> {
  let finishedCount: number;
  do {
    finishedCount = records.filter((record) => record.isFinished).length;
    await setTimeout(idleMs);
  } while (finishedCount !== records.length);
}

/** Leaves every API request unanswered, except the first of each of `allowedNames`. */
export async function holdRequests(page: Page, allowedNames: string[] = []): Promise<void> {
  const remainingNames = new Set(allowedNames);
  await page.route(`${API_URL}/**`, async (route) => {
    if (remainingNames.delete(formatRequest(route.request()))) await route.fallback();
  });
}
