import type { ReactElement } from "react";

import type { ColorName, Tone } from "@/constants/theme";

import { Badge } from "./Badge";
import { Column } from "./Stack";
import { Text } from "./Text";

interface AmountColumnProps {
  /** Already formatted. */
  text: string;
  color?: ColorName;
  badge?: { label: string; tone: Tone } | false;
}

/** The end of a list row: an amount, and a status under it. */
export function AmountColumn({ text, color, badge }: AmountColumnProps): ReactElement {
  return (
    <Column align="flex-end" gap={2} style={{ maxWidth: "45%" }}>
      <Text weight="semibold" align="right" isTabular maxFontSizeMultiplier={1.4} color={color}>
        {text}
      </Text>
      {badge && <Badge {...badge} />}
    </Column>
  );
}
