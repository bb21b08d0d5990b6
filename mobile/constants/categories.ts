import type { LucideIcon } from "lucide-react-native";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import CarFront from "lucide-react-native/icons/car-front";
import Phone from "lucide-react-native/icons/phone";
import Shapes from "lucide-react-native/icons/shapes";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wifi from "lucide-react-native/icons/wifi";
import Zap from "lucide-react-native/icons/zap";

import { CHART_COLORS, type Tone } from "./theme";

interface CategoryStyle {
  icon: LucideIcon;
  tone: Tone;
  chartColor: string;
}

export const CATEGORY_STYLES = {
  mobile: { icon: Smartphone, tone: "green", chartColor: CHART_COLORS.green },
  internet: { icon: Wifi, tone: "blue", chartColor: CHART_COLORS.blue },
  phone: { icon: Phone, tone: "violet", chartColor: CHART_COLORS.pink },
  utilities: { icon: Zap, tone: "amber", chartColor: CHART_COLORS.amber },
  fines: { icon: CarFront, tone: "red", chartColor: CHART_COLORS.red },
  other: { icon: Shapes, tone: "neutral", chartColor: CHART_COLORS.gray },
  shopping: { icon: ShoppingBag, tone: "blue", chartColor: CHART_COLORS.teal },
  transfers: { icon: ArrowRightLeft, tone: "violet", chartColor: CHART_COLORS.violet },
} satisfies Record<string, CategoryStyle>;
