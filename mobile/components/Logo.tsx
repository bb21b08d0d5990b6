import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "@/hooks/useColors";

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" fill="none" strokeLinecap="round">
      <Rect width={96} height={96} rx={26} fill={colors.primary} />
      <Path d="M26 66V44a16 16 0 0 1 32 0v22" stroke={colors.onPrimary} strokeWidth={11} />
      <Path d="M66 25a30 30 0 0 1 9 19" stroke={colors.headerText} strokeWidth={7} />
    </Svg>
  );
}
