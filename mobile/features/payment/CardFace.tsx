import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Card } from "@/api/generated/endpoints.schemas";
import { Badge } from "@/components/Badge";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/theme";

import { formatExpiry } from "./cardNumbers";

type Gradient = [start: string, end: string];

const SCHEME_GRADIENTS: Record<string, Gradient> = {
  "Korti Milli": ["#15764C", "#0D4A30"],
  Visa: ["#2D5A8E", "#1E3A5F"],
};
const DEFAULT_GRADIENT: Gradient = ["#6C4FBB", "#3D2C73"];
const EXPIRED_GRADIENT: Gradient = ["#566879", "#3B4957"];

export const CARD_FACE_HEIGHT = 92;

export function CardFace({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const gradient = SCHEME_GRADIENTS[card.scheme] ?? DEFAULT_GRADIENT;
  return (
    <LinearGradient
      colors={card.isExpired ? EXPIRED_GRADIENT : gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.face}
    >
      <Row gap={8} justify="space-between">
        <Text variant="caption" weight="semibold" color="headerText">
          {card.scheme}
        </Text>
        {card.isExpired && <Badge tone="red" label={t("cards.expired")} />}
      </Row>
      <Row gap={16} justify="space-between">
        <Text weight="semibold" color="headerText">
          {card.maskedPan}
        </Text>
        <Text variant="small" weight="semibold" color="headerText">
          {formatExpiry(card)}
        </Text>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: {
    minWidth: 166,
    minHeight: CARD_FACE_HEIGHT,
    justifyContent: "space-between",
    padding: 14,
    borderRadius: RADII.card,
  },
});
