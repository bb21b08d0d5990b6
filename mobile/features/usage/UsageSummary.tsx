import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Usage } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { Card, Divider } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { CURRENCY } from "@/constants/market";
import { usePdfSharing } from "@/hooks/usePdfSharing";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatDateTime, toOperatorTime } from "@/utils/dates";
import { i18n } from "@/utils/i18n";
import type { PdfContent } from "@/utils/pdfHtml";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { describeKind, describeParty, formatVolume, listVolumeTotals } from "./descriptions";

/** The file holds every record of the range, whichever type the screen is filtered by. */
function buildUsageFile(usage: Usage): PdfContent & { fileName: string } {
  const day = toOperatorTime(usage.to).format("YYYY-MM-DD");
  return {
    fileName: `navo-usage-${usage.msisdn.slice(1)}-${day}.pdf`,
    title: i18n.t("usage.title"),
    details: [
      [i18n.t("usage.line"), formatMsisdn(usage.msisdn)],
      [i18n.t("usage.period"), `${formatDateTime(usage.from)} – ${formatDateTime(usage.to)}`],
      ...listVolumeTotals(usage.totals),
      [i18n.t("usage.charged"), formatMoney(usage.totals.charge)],
    ],
    table: {
      columns: [
        { title: i18n.t("usage.time") },
        { title: i18n.t("usage.kind") },
        { title: i18n.t("usage.party") },
        { title: i18n.t("usage.volume"), isNumeric: true },
        { title: CURRENCY, isNumeric: true },
      ],
      rows: usage.items.map((record) => [
        toOperatorTime(record.at).format("DD.MM.YYYY HH:mm:ss"),
        describeKind(record),
        describeParty(record),
        formatVolume(record),
        formatNumber(record.charge),
      ]),
    },
  };
}

export function UsageSummary({ usage }: { usage: Usage }): ReactElement {
  const { t } = useTranslation();
  const pdf = usePdfSharing(() => buildUsageFile(usage));
  return (
    <Card>
      <Row gap={12} justify="space-between" style={styles.totals}>
        {listVolumeTotals(usage.totals).map(([label, value]) => (
          <Column key={label} accessible>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="title">{value}</Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <DetailRow label={t("usage.charged")} value={formatMoney(usage.totals.charge)} />
      <Button
        isCompact
        variant="tinted"
        icon={Download}
        label={t("usage.download")}
        isLoading={pdf.isSharing}
        onPress={pdf.share}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ totals: { flexWrap: "wrap" } });
