import type { GetUsageParams } from "@/api/generated/endpoints.schemas";
import { getServerTime } from "@/utils/clock";
import { type DateInput, formatShortDate, formatTime } from "@/utils/dates";

export const HOUR_MS = 60 * 60 * 1000;
const USAGE_WINDOW_MS = 72 * HOUR_MS;

/** Milliseconds since the epoch. An absent end follows the edge of the 72-hour window. */
export interface UsageRange {
  from?: number;
  to?: number;
}

export function getUsageWindow(): Required<UsageRange> {
  const now = getServerTime();
  return { from: now - USAGE_WINDOW_MS, to: now };
}

export function clampTime(time: number, limits: Required<UsageRange>): number {
  return Math.min(Math.max(time, limits.from), limits.to);
}

/** The window moves while the screen is open, so an end that has left it is not sent. */
export function buildRangeParams({ from, to }: UsageRange): GetUsageParams {
  const window = getUsageWindow();
  return {
    from: from && from > window.from ? new Date(from).toISOString() : undefined,
    to: to && to < window.to ? new Date(to).toISOString() : undefined,
  };
}

export function formatRangeEnd(time: DateInput): string {
  return `${formatShortDate(time)}, ${formatTime(time)}`;
}

/** On a narrow screen the text breaks between the two ends, not inside one. */
export function formatRange({ from, to }: { from: string; to: string }): string {
  return [from, to].map((time) => formatRangeEnd(time).replaceAll(" ", "\u00a0")).join(" – ");
}
