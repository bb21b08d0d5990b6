import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { CategoryTotal } from "@/api/generated/endpoints.schemas";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { formatNumber, toMinorUnits } from "@/utils/amounts";

import { addMonths, formatMonth, getCurrentMonth } from "./months";
import type { Category } from "./segments";
import { SpendingChart, sumTotals } from "./SpendingChart";
import type { HistoryQuery } from "./useHistory";

interface SpendingChangeProps {
  totals: CategoryTotal[];
  previousTotals: CategoryTotal[];
  isCurrentMonth: boolean;
}

function SpendingChange({
  totals,
  previousTotals,
  isCurrentMonth,
}: SpendingChangeProps): ReactElement | null {
  const { t } = useTranslation();
  if (totals.length === 0 || previousTotals.length === 0) return null;
  const ratio = toMinorUnits(sumTotals(totals)) / toMinorUnits(sumTotals(previousTotals));
  const percent = Math.round(Math.abs(ratio - 1) * 100);
  const direction = ratio > 1 ? "more" : "less";
  const key =
    `history.${isCurrentMonth ? "changeToDate" : "change"}.${percent ? direction : "same"}` as const;
  return (
    <Text variant="caption" color="muted" align="center">
      {t(key, { percent: formatNumber(percent) })}
    </Text>
  );
}

interface MonthCardProps {
  month: string;
  category: Category | undefined;
  history: HistoryQuery;
  onChangeMonth: (month: string) => void;
  onSelectCategory: (category: Category) => void;
}

export function MonthCard(props: MonthCardProps): ReactElement {
  const { month, category, history, onChangeMonth, onSelectCategory } = props;
  const { t } = useTranslation();
  const page = history.data?.pages[0];
  const isCurrentMonth = month >= getCurrentMonth();
  const applyFilter = (totals: CategoryTotal[]): CategoryTotal[] =>
    totals.filter((item) => !category || item.category === category);
  return (
    <Card>
      <Row style={styles.navigation}>
        <IconButton
          icon={ChevronLeft}
          color="text"
          label={t("history.previousMonth")}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <Text role="heading" weight="semibold" align="center" style={styles.month}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          color="text"
          label={t("history.nextMonth")}
          isDisabled={isCurrentMonth}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Row>
      {page && (
        <>
          <SpendingChart totals={applyFilter(page.totals)} onSelect={onSelectCategory} />
          <SpendingChange
            totals={applyFilter(page.totals)}
            previousTotals={applyFilter(page.previousTotals)}
            isCurrentMonth={isCurrentMonth}
          />
        </>
      )}
      {history.isPending && (
        <Row gap={16}>
          <Skeleton width={144} height={144} radius={72} />
          <Column grow gap={14}>
            <Skeleton width="100%" height={14} />
            <Skeleton width="100%" height={14} />
            <Skeleton width="70%" height={14} />
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ navigation: { margin: -10 }, month: { flex: 1 } });
