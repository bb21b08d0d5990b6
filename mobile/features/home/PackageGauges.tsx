import InfinityIcon from "lucide-react-native/icons/infinity";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Package, PackageType } from "@/api/generated/endpoints.schemas";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { CHART_COLORS } from "@/constants/theme";
import { PACKAGE_TYPES, type PackageTotal, sumPackages } from "@/features/lines/packages";
import { useColors } from "@/hooks/useColors";
import { formatNumber } from "@/utils/amounts";
import { formatShortDate } from "@/utils/dates";

import { GaugeRing } from "./GaugeRing";

const LOW_FRACTION = 0.15;
const GAUGE_COLORS = {
  data: CHART_COLORS.blue,
  voice: CHART_COLORS.amber,
  sms: CHART_COLORS.green,
};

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
  return (
    <Column accessible grow align="center">
      <GaugeRing
        fraction={fraction}
        color={fraction < LOW_FRACTION ? CHART_COLORS.red : GAUGE_COLORS[type]}
      >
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
          {t(`lines.units.${type}`)}
        </Text>
      </GaugeRing>
      <Text variant="caption" weight="semibold" align="center" color={sum ? "text" : "muted"}>
        {sum ? total : t("lines.noPackage")}
      </Text>
      {sum && (
        <Text variant="small" color="muted" align="center">
          {t("lines.until", { date: formatShortDate(sum.expiresAt) })}
        </Text>
      )}
    </Column>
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

const styles = StyleSheet.create({ remaining: { letterSpacing: -0.4 } });
