import CircleCheck from "lucide-react-native/icons/circle-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Line } from "@/api/generated/endpoints.schemas";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useBalanceMask } from "@/hooks/useBalanceMask";
import { useColors } from "@/hooks/useColors";
import { formatMoney, toMinorUnits } from "@/utils/amounts";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { getLineName } from "./lineNames";

const LOW_BALANCE_MINOR_UNITS = 100;

interface LineRowProps {
  line: Line;
  isActive: boolean;
  onSelect: () => void;
  onOpenOptions: () => void;
}

export function LineRow({ line, isActive, onSelect, onOpenOptions }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const name = getLineName(line);
  const balance = useBalanceMask()(formatMoney(line.phoneBalance));
  const isLow = toMinorUnits(line.phoneBalance) < LOW_BALANCE_MINOR_UNITS;
  return (
    <Row style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        label={`${name}, ${formatMsisdn(line.msisdn)}, ${balance}`}
        onPress={onSelect}
        style={styles.choice}
      >
        <Avatar name={name} isPrimary={line.isPrimary} />
        <Column grow gap={2}>
          <Row gap={6} style={styles.title}>
            <Text weight="semibold" style={styles.name}>
              {name}
            </Text>
            {line.isPrimary && <Badge tone="blue" label={t("lines.primary")} />}
          </Row>
          <Text variant="caption" color="muted">
            {formatMsisdn(line.msisdn)} ·{" "}
            <Text
              variant="caption"
              color={isLow ? "red" : "muted"}
              weight={isLow ? "semibold" : undefined}
            >
              {balance}
            </Text>
          </Text>
        </Column>
        {isActive && <CircleCheck size={24} color={colors.green} />}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="muted"
        label={t("lines.options", { name })}
        onPress={onOpenOptions}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -10 },
  choice: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  title: { flexWrap: "wrap" },
  name: { flexShrink: 1 },
});
