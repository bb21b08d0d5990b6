import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Source } from "@/api/generated/endpoints.schemas";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Column } from "@/components/Stack";
import { FieldLabel } from "@/components/TextField";
import { TextLink } from "@/components/TextLink";
import { useHome } from "@/features/lines/useHome";
import { formatMoney } from "@/utils/amounts";

import type { QuoteQuery } from "./useQuote";

export function useSource(): [Source, (source: Source) => void] {
  return useState<Source>({ type: "wallet" });
}

interface SourceSelectorProps {
  source: Source;
  onChange: (source: Source) => void;
  quote: QuoteQuery;
}

export function SourceSelector({ quote }: SourceSelectorProps): ReactElement {
  const { t } = useTranslation();
  const balance = useHome().data?.wallet.balance;
  const addMoneyLink = quote.isShortOfFunds && (
    <TextLink label={t("payment.addMoney")} onPress={() => router.push("/move")} />
  );
  return (
    <Column gap={6}>
      <FieldLabel>{t("payment.payFrom")}</FieldLabel>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Wallet} tone="amber" />}
          title={t("common.wallet")}
          subtitle={balance && formatMoney(balance)}
          trailing={addMoneyLink}
        />
      </ListCard>
    </Column>
  );
}
