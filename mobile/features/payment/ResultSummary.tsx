import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { LargeAmount } from "@/components/LargeAmount";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { ANIMATION_DURATION_MS } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { formatNumber } from "@/utils/amounts";

import { describeCounterparty, isOutgoingTransfer } from "./descriptions";
import { getResult, RESULT_STYLES } from "./results";

/** The mark, status and total at the top of a receipt. */
export function ResultSummary({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const result = getResult(transaction);
  const { icon: Icon, color } = RESULT_STYLES[result];
  const isMarkLight = result === "pending" || result === "checkLater";
  const isSent = result === "success" && isOutgoingTransfer(transaction);
  const title = t(isSent ? "payment.sent" : `payment.results.${result}`);
  useAnnouncement(title);
  return (
    <Column align="center" gap={4} style={styles.summary}>
      <Animated.View
        key={result}
        entering={ZoomIn.duration(ANIMATION_DURATION_MS)}
        style={[styles.halo, { backgroundColor: `${color}38` }]}
      >
        <View style={[styles.mark, { backgroundColor: color }]}>
          <Icon size={36} color={isMarkLight ? colors.onPrimary : colors.headerText} />
        </View>
      </Animated.View>
      <Text role="heading" variant="title" color="headerText">
        {title}
      </Text>
      <LargeAmount isOnHeader text={formatNumber(transaction.total)} />
      <Text color="headerMuted" align="center">
        {describeCounterparty(transaction)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 6 },
  halo: { padding: 10, marginBottom: 8, borderRadius: 46 },
  mark: { padding: 18, borderRadius: 36 },
});
