import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { CategoryTotal } from "@/api/generated/endpoints.schemas";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { CATEGORY_STYLES } from "@/constants/categories";
import { CURRENCY } from "@/constants/market";
import { formatMoney, formatNumber, sumAmounts } from "@/utils/amounts";

import { Donut } from "./Donut";
import { buildSegments, type Category } from "./segments";

export function sumTotals(totals: CategoryTotal[]): string {
  return sumAmounts(totals.map(({ total }) => total));
}

interface SpendingChartProps {
  totals: CategoryTotal[];
  onSelect: (category: Category) => void;
}

export function SpendingChart({ totals, onSelect }: SpendingChartProps): ReactElement {
  const { t } = useTranslation();
  const spent = sumTotals(totals);
  const categories = totals.map(
    ({ category, total }) => `${t(`common.categories.${category}`)} ${formatMoney(total)}`,
  );
  const label = t("history.chartLabel", {
    total: formatMoney(spent),
    categories: categories.join(", "),
  });
  return (
    <Row gap={16} justify="center" style={styles.chart}>
      <Donut segments={buildSegments(totals)} label={label.trim()} onSelect={onSelect}>
        <Text variant="small" color="muted" allowFontScaling={false}>
          {t("history.spent")}
        </Text>
        <Text variant={spent.length > 8 ? "body" : "title"} weight="bold" allowFontScaling={false}>
          {formatNumber(spent)}
        </Text>
        <Text variant="small" color="muted" allowFontScaling={false}>
          {CURRENCY}
        </Text>
      </Donut>
      <Column aria-hidden={totals.length > 0} gap={9} style={styles.legend}>
        {totals.length === 0 && (
          <Text color="muted" align="center">
            {t("history.noSpending")}
          </Text>
        )}
        {totals.map(({ category, total }) => (
          <Row key={category} gap={8}>
            <View
              style={[styles.swatch, { backgroundColor: CATEGORY_STYLES[category].chartColor }]}
            />
            <Text variant="caption" style={styles.name}>
              {t(`common.categories.${category}`)}
            </Text>
            <Text variant="caption" weight="semibold" isTabular>
              {formatNumber(total)}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexWrap: "wrap" },
  legend: { flexGrow: 1, flexShrink: 1, minWidth: 150 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flexGrow: 1, flexShrink: 1 },
});
