import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListRecentRecipients } from "@/api/generated/endpoints";
import type { Destination } from "@/api/generated/endpoints.schemas";
import { Chip, ChipRow } from "@/components/Chip";
import { Column } from "@/components/Stack";
import { FieldLabel } from "@/components/TextField";
import { formatNationalNumber } from "@/utils/phoneNumbers";

/** A shortcut, so it shows nothing while it loads or fails. */
export function RecentRecipients({
  onSelect,
}: {
  onSelect: (destination: Destination) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const recipients = useListRecentRecipients().data;
  if (!recipients?.length) return null;
  return (
    <Column gap={6}>
      <FieldLabel>{t("transfer.recent")}</FieldLabel>
      <ChipRow>
        {recipients.map(({ id, counterparty, destination }) => (
          <Chip
            key={id}
            label={
              destination.msisdn
                ? `${counterparty} · ${formatNationalNumber(destination.msisdn)}`
                : (destination.cardName ?? counterparty)
            }
            isSelected={false}
            onPress={() => onSelect(destination)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
