import { formatNumber } from "@/utils/amounts";
import { i18n } from "@/utils/i18n";

export function formatPoints(count: number): string {
  return i18n.t("points.amount", { count, points: formatNumber(count) });
}
