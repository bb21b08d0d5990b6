import type { LucideIcon } from "lucide-react-native";
import MessageSquare from "lucide-react-native/icons/message-square";
import Phone from "lucide-react-native/icons/phone";
import Wifi from "lucide-react-native/icons/wifi";

import type { PackageType } from "@/api/generated/endpoints.schemas";
import { CHART_COLORS } from "@/constants/theme";

const LOW_FRACTION = 0.15;

export const PACKAGE_STYLES = {
  data: { icon: Wifi, tone: "blue" },
  voice: { icon: Phone, tone: "amber" },
  sms: { icon: MessageSquare, tone: "green" },
} as const satisfies Record<PackageType, { icon: LucideIcon; tone: keyof typeof CHART_COLORS }>;

export function getGaugeColor(type: PackageType, remainingFraction: number): string {
  return CHART_COLORS[remainingFraction < LOW_FRACTION ? "red" : PACKAGE_STYLES[type].tone];
}
