import type { ReactElement } from "react";

import { CURRENCY } from "@/constants/market";

import { Text } from "./Text";

/** Stands for a balance that failed to load. */
export const UNKNOWN_AMOUNT = "—";

interface LargeAmountProps {
  /** Already formatted. */
  text: string;
  isOnHeader?: boolean;
}

export function LargeAmount({ text, isOnHeader }: LargeAmountProps): ReactElement {
  return (
    <Text
      variant="display"
      color={isOnHeader ? "headerText" : "text"}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
      <Text
        variant="title"
        weight="semibold"
        color={isOnHeader ? "headerMuted" : "muted"}
        maxFontSizeMultiplier={1.3}
        style={{ letterSpacing: 0 }}
      >
        {`  ${CURRENCY}`}
      </Text>
    </Text>
  );
}
