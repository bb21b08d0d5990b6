import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListProviders } from "@/api/generated/endpoints";
import { AmountColumn } from "@/components/AmountColumn";
import { CategoryTile } from "@/components/CategoryTile";
import { GroupedList } from "@/components/GroupedList";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { formatNumber, isPositiveAmount } from "@/utils/amounts";

function getNoTitle(): string {
  return "";
}

export function CashbackRates(): ReactElement {
  const { t } = useTranslation();
  const providers = useListProviders();
  const rewardingProviders = (providers.data ?? [])
    .filter((provider) => isPositiveAmount(provider.cashbackPercent))
    .sort((first, second) => Number(second.cashbackPercent) - Number(first.cashbackPercent));
  return (
    <GroupedList
      items={rewardingProviders}
      getGroupTitle={getNoTitle}
      header={<Notice tone="blue" icon={QrCode} message={t("cashback.ratesNote")} />}
      empty={<QueryView query={providers}>{() => null}</QueryView>}
      renderItem={({ id, name, category, cashbackPercent }) => {
        const rate = `${formatNumber(Number(cashbackPercent))}%`;
        return (
          <ListRow
            leading={<CategoryTile category={category} />}
            title={name}
            label={`${name}, ${rate}`}
            trailing={<AmountColumn text={rate} color="green" />}
            onPress={() => router.push(`/providers/${id}`)}
          />
        );
      }}
    />
  );
}
