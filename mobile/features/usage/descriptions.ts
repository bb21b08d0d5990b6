import type { UsageRecord, UsageTotals } from "@/api/generated/endpoints.schemas";
import { formatPhoneNumber } from "@/features/contacts/numbers";
import { formatNumber } from "@/utils/amounts";
import { formatDuration } from "@/utils/dates";
import { i18n } from "@/utils/i18n";

function formatMegabytes(kilobytes: number): string {
  const megabytes = kilobytes / 1024;
  const digits = megabytes.toFixed(megabytes > 0 && megabytes < 100 ? 1 : 0);
  return `${formatNumber(digits)} ${i18n.t("lines.units.data")}`;
}

export function describeParty({ type, destination }: UsageRecord): string {
  return type === "data" ? i18n.t("usage.mobileData") : formatPhoneNumber(destination);
}

export function describeKind({ type, direction, volume }: UsageRecord): string {
  if (type === "data") return i18n.t("usage.kinds.data");
  if (type === "call" && direction === "in" && volume === 0) return i18n.t("usage.kinds.missed");
  return i18n.t(`usage.kinds.${type}.${direction}`);
}

export function formatVolume({ type, volume }: UsageRecord): string {
  if (type === "data") return formatMegabytes(volume);
  return type === "call" ? formatDuration(volume) : `${volume} ${i18n.t("lines.units.sms")}`;
}

/** Label and value pairs. */
export function listVolumeTotals(totals: UsageTotals): [string, string][] {
  const minutes = formatNumber(Math.ceil(totals.callSeconds / 60));
  return [
    [i18n.t("usage.types.call"), `${minutes} ${i18n.t("lines.units.voice")}`],
    [i18n.t("usage.types.sms"), formatNumber(totals.smsCount)],
    [i18n.t("usage.types.data"), formatMegabytes(totals.dataKilobytes)],
  ];
}
