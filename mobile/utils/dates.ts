/** Dates in the operator's time zone, wherever the phone is. */
import moment, { type Moment } from "moment";

import { OPERATOR_UTC_OFFSET_MINUTES } from "@/constants/market";

import { getServerTime } from "./clock";
import { i18n } from "./i18n";

/** An ISO 8601 date or time, or milliseconds since the epoch. */
export type DateInput = string | number;

export function toOperatorTime(input: DateInput = getServerTime()): Moment {
  return moment.utc(input).utcOffset(OPERATOR_UTC_OFFSET_MINUTES);
}

export function formatShortDate(input: DateInput): string {
  return toOperatorTime(input).format("D MMM");
}

export function formatTime(input: DateInput): string {
  return toOperatorTime(input).format("HH:mm");
}

export function formatDateTime(input: DateInput): string {
  return toOperatorTime(input).format("D MMM YYYY, HH:mm");
}

/** "Today", "Yesterday", or the date. */
export function formatDay(input: DateInput): string {
  const time = toOperatorTime(input);
  const now = toOperatorTime();
  if (time.isSame(now, "day")) return i18n.t("common.today");
  if (time.isSame(now.clone().subtract(1, "day"), "day")) return i18n.t("common.yesterday");
  return time.format(time.isSame(now, "year") ? "D MMMM" : "D MMMM YYYY");
}

/** 42 becomes "0:42". */
export function formatDuration(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}

export function formatLastUpdated(input: DateInput): string {
  const day = formatDay(input).replace(/^./, (letter) => letter.toLowerCase());
  return i18n.t("common.lastUpdated", { day, time: formatTime(input) });
}

/** The title of an item's group in a list that is grouped by day. */
export function formatCreationDay(item: { createdAt: string }): string {
  return formatDay(item.createdAt);
}
