import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import { type ColorName, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Column } from "./Stack";

export type TileTone = Tone | "primary" | "header";

interface IconTileProps {
  icon: LucideIcon;
  tone: TileTone;
  size?: number;
}

function getTileColors(tone: TileTone): [background: ColorName, foreground: ColorName] {
  if (tone === "primary") return ["primary", "onPrimary"];
  if (tone === "header") return ["headerFill", "headerText"];
  return [`${tone}Tint`, tone];
}

export function IconTile({ icon: Icon, tone, size = 42 }: IconTileProps): ReactElement {
  const colors = useColors();
  const [background, foreground] = getTileColors(tone);
  const shape = { width: size, height: size, borderRadius: size * 0.29 };
  return (
    <Column
      align="center"
      justify="center"
      style={[shape, { backgroundColor: colors[background] }]}
    >
      <Icon size={size > 44 ? 23 : 20} color={colors[foreground]} />
    </Column>
  );
}
