import { z } from "zod/v3";

import type { Line } from "@/api/generated/endpoints.schemas";
import { i18n } from "@/utils/i18n";
import { formatNationalNumber } from "@/utils/phoneNumbers";

export const MAX_LABEL_LENGTH = 30;
export const labelSchema = z.string().trim();

export function getLineName(line: Pick<Line, "label" | "isPrimary">): string {
  return line.label ?? i18n.t(line.isPrimary ? "lines.primaryLabel" : "lines.linkedLabel");
}

/** The subtitle of a screen that shows one line's data. */
export function describeLine(line: Line): string {
  return `${getLineName(line)} · ${formatNationalNumber(line.msisdn)}`;
}
