import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Fine } from "@/api/generated/endpoints.schemas";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { CheckRow } from "@/features/payment/CheckRow";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { toOperatorTime } from "@/utils/dates";

interface FineRowProps {
  fine: Fine;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

function FineRow({ fine, isSelected, onChange }: FineRowProps): ReactElement {
  const { t } = useTranslation();
  const isPending = fine.status === "pending";
  const date = toOperatorTime(fine.issuedAt).format("D MMM YYYY");
  const decree = t("fines.decree", { number: fine.decreeNo });
  const status = isPending ? t("payment.results.pending") : "";
  return (
    <CheckRow
      label={[fine.violation, formatMoney(fine.amount), decree, date, status]
        .filter(Boolean)
        .join(", ")}
      isChecked={isSelected}
      isDisabled={isPending}
      onChange={onChange}
    >
      <Column grow gap={1} style={{ paddingVertical: 12 }}>
        <Row gap={8} align="flex-start">
          <Column grow>
            <Text weight="semibold">{fine.violation}</Text>
          </Column>
          <Text weight="semibold" isTabular maxFontSizeMultiplier={1.4}>
            {formatNumber(fine.amount)}
          </Text>
        </Row>
        <Text variant="caption" color="muted">
          {decree}
        </Text>
        <Row gap={8} justify="space-between">
          <Text variant="caption" color="muted">
            {date}
          </Text>
          {isPending && <Badge tone="amber" label={status} />}
        </Row>
      </Column>
    </CheckRow>
  );
}

interface FineChecklistProps {
  fines: Fine[];
  selectedNumbers: string[];
  onChange: (selectedNumbers: string[]) => void;
}

/** Memoized, because its parent renders again for each quote that arrives. */
export const FineChecklist = memo(function FineChecklist(props: FineChecklistProps): ReactElement {
  const { fines, selectedNumbers, onChange } = props;

  function setFineSelected(decreeNo: string, isSelected: boolean): void {
    const otherNumbers = selectedNumbers.filter((item) => item !== decreeNo);
    onChange(isSelected ? [...otherNumbers, decreeNo] : otherNumbers);
  }

  return (
    <ListCard>
      {fines.map((fine) => (
        <FineRow
          key={fine.decreeNo}
          fine={fine}
          isSelected={fine.status === "unpaid" && selectedNumbers.includes(fine.decreeNo)}
          onChange={(isSelected) => setFineSelected(fine.decreeNo, isSelected)}
        />
      ))}
    </ListCard>
  );
});
