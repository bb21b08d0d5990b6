/** A month is a "YYYY-MM" string in the operator's time zone. */
import { toOperatorTime } from "@/utils/dates";

const MONTH_FORMAT = "YYYY-MM";

export function getCurrentMonth(): string {
  return toOperatorTime().format(MONTH_FORMAT);
}

export function addMonths(month: string, count: number): string {
  return toOperatorTime(`${month}-01`).add(count, "months").format(MONTH_FORMAT);
}

export function formatMonth(month: string): string {
  const name = toOperatorTime(`${month}-01`).format("MMMM YYYY");
  return name.charAt(0).toUpperCase() + name.slice(1);
}
