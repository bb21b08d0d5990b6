import type { Line } from "@/api/generated/endpoints.schemas";
import { i18n } from "@/utils/i18n";

export function getLineName(line: Pick<Line, "label" | "isPrimary">): string {
  return line.label ?? i18n.t(line.isPrimary ? "lines.primaryLabel" : "lines.linkedLabel");
}
