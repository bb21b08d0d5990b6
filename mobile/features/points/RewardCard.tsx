import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Reward } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PACKAGE_STYLES } from "@/features/lines/packageStyles";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNumber } from "@/utils/amounts";
import { preventLineBreaks } from "@/utils/lineBreaks";

import { formatPoints } from "./formatPoints";

interface RewardCardProps {
  reward: Reward;
  balance: number;
  onExchange: () => void;
}

export function RewardCard({ reward, balance, onExchange }: RewardCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shortfall = reward.costPoints - balance;
  const validity = preventLineBreaks(t("points.days", { count: reward.validityDays }));

  function getButtonLabel(): string {
    if (!reward.available) return t("points.unavailable");
    if (shortfall > 0) return t("points.shortfall", { points: formatNumber(shortfall) });
    return t("points.exchange");
  }

  return (
    <Card role="group" aria-label={reward.name} style={styles.card}>
      <IconTile {...PACKAGE_STYLES[reward.type]} />
      <Column gap={2} style={styles.description}>
        <Text variant="title">{reward.name}</Text>
        <Text variant="small" color="muted">
          {formatPoints(reward.costPoints)} · {validity}
        </Text>
      </Column>
      <Button
        isCompact
        variant="tinted"
        label={getButtonLabel()}
        isDisabled={!isOnline || !reward.available || shortfall > 0}
        onPress={onExchange}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 10, padding: 14 },
  description: { flexGrow: 1 },
  button: { paddingHorizontal: 4 },
});
