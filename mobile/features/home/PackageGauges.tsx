import { router } from "expo-router";
import InfinityIcon from "lucide-react-native/icons/infinity";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Package, PackageType } from "@/api/generated/endpoints.schemas";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { PACKAGE_TYPES, type PackageTotal, sumPackages } from "@/features/lines/packages";
import { getGaugeColor } from "@/features/lines/packageStyles";
import { useColors } from "@/hooks/useColors";
import { formatNumber } from "@/utils/amounts";
import { formatShortDate } from "@/utils/dates";

import { GaugeRing } from "./GaugeRing";

function getRemainingFraction(sum: PackageTotal | null): number {
  if (sum?.isUnlimited) return 1;
  return sum?.total ? Math.min(sum.remaining / sum.total, 1) : 0;
}

function PackageGauge({
  type,
  sum,
}: {
  type: PackageType;
  sum: PackageTotal | null;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const fraction = getRemainingFraction(sum);
  const remaining = formatNumber(sum?.remaining ?? 0);
  const total = sum?.isUnlimited
    ? t("lines.unlimited")
    : t("lines.ofTotal", { total: formatNumber(sum?.total ?? 0) });
  const unit = t(`lines.units.${type}`);
  const expiry = sum && t("lines.until", { date: formatShortDate(sum.expiresAt) });
  const amount = sum?.isUnlimited ? total : `${remaining} ${unit} ${total}`;
  return (
    <Touchable
      label={`${t(`lines.types.${type}`)}, ${sum ? `${amount}, ${expiry}` : t("lines.noPackage")}`}
      onPress={() => router.push("/packages")}
      style={styles.gauge}
    >
      <GaugeRing fraction={fraction} color={getGaugeColor(type, fraction)}>
        {sum?.isUnlimited ? (
          <InfinityIcon size={24} color={colors.text} />
        ) : (
          <Text
            variant={remaining.length > 6 ? "caption" : "title"}
            weight="bold"
            allowFontScaling={false}
            style={styles.remaining}
          >
            {remaining}
          </Text>
        )}
        <Text variant="small" color="muted" allowFontScaling={false}>
          {unit}
        </Text>
      </GaugeRing>
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1.3}
        color={sum ? "text" : "muted"}
      >
        {sum ? total : t("lines.noPackage")}
      </Text>
      {sum && (
        <Text variant="small" color="muted" align="center" maxFontSizeMultiplier={1.3}>
          {expiry}
        </Text>
      )}
    </Touchable>
  );
}

export function PackageGauges({ packages }: { packages: Package[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={6} align="flex-start">
        {PACKAGE_TYPES.map((type) => (
          <PackageGauge key={type} type={type} sum={sumPackages(packages, type)} />
        ))}
      </Row>
      {packages.length === 0 && (
        <Text variant="caption" color="muted" align="center">
          {t("home.noPackages")}
        </Text>
      )}
    </Card>
  );
}

export function PackageGaugesSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t("home.loadingPackages")}>
      <Row gap={6}>
        {PACKAGE_TYPES.map((type) => (
          <Column key={type} grow align="center" gap={4}>
            <GaugeRing fraction={0} />
            <Skeleton width={56} height={14} />
            <Skeleton width={72} height={12} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  gauge: { flex: 1, alignItems: "center" },
  remaining: { letterSpacing: -0.4 },
});
