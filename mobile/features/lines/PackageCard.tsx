import CircleCheck from "lucide-react-native/icons/circle-check";
import TrendingDown from "lucide-react-native/icons/trending-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Package, PackageForecast, PackageType } from "@/api/generated/endpoints.schemas";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Notice } from "@/components/Notice";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors } from "@/hooks/useColors";
import { formatNumber } from "@/utils/amounts";
import { formatShortDate } from "@/utils/dates";

import { getGaugeColor, PACKAGE_STYLES } from "./packageStyles";

function PackageBar({ type, total, remaining, expiresAt }: Package): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fraction = total === null ? 1 : Math.min(total && (remaining ?? 0) / total, 1);
  const barColor = getGaugeColor(type, fraction);
  const amount =
    total === null
      ? t("lines.unlimited")
      : t("lines.remainingOfTotal", {
          remaining: formatNumber(remaining ?? 0),
          total: formatNumber(total),
          unit: t(`lines.units.${type}`),
        });
  return (
    <Column accessible gap={6}>
      <Row justify="space-between" style={styles.caption}>
        <Text weight="semibold">{amount}</Text>
        <Text variant="caption" color="muted">
          {t("lines.until", { date: formatShortDate(expiresAt) })}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.fill }]}>
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: barColor }]} />
      </View>
    </Column>
  );
}

function ForecastNotice({ type, runsOutAt }: PackageForecast): ReactElement {
  const { t } = useTranslation();
  if (!runsOutAt) return <Notice tone="green" icon={CircleCheck} message={t("lines.lasts")} />;
  const message = t(`lines.runsOut.${type}`, { date: formatShortDate(runsOutAt) });
  return <Notice tone="amber" icon={TrendingDown} message={message} />;
}

interface PackageCardProps {
  type: PackageType;
  packages: Package[];
  forecast: PackageForecast | undefined;
}

/** A line's packages of one type. */
export function PackageCard({ type, packages, forecast }: PackageCardProps): ReactElement {
  const { t } = useTranslation();
  const dailyUsage =
    forecast &&
    t("lines.dailyUsage", {
      amount: formatNumber(Math.ceil(forecast.dailyUsage)),
      unit: t(`lines.units.${type}`),
    });
  const subtitle = packages.length === 0 ? t("lines.paidFromBalance") : dailyUsage;
  return (
    <Card>
      <Row gap={12}>
        <IconTile {...PACKAGE_STYLES[type]} />
        <Column grow>
          <Text role="heading" variant="title">
            {t(`lines.types.${type}`)}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
      </Row>
      {packages.map((item) => (
        <PackageBar key={item.id} {...item} />
      ))}
      {forecast && <ForecastNotice {...forecast} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { flexWrap: "wrap", columnGap: 8 },
  bar: { height: 8, borderRadius: 4 },
});
