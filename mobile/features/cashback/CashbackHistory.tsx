import { useInfiniteQuery } from "@tanstack/react-query";
import BadgePercent from "lucide-react-native/icons/badge-percent";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getCashbackHistory, getGetCashbackHistoryQueryKey } from "@/api/generated/endpoints";
import type { Transaction } from "@/api/generated/endpoints.schemas";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { AmountColumn } from "@/components/AmountColumn";
import { CategoryTile } from "@/components/CategoryTile";
import { CachedDataNotice, ConnectionBanner } from "@/components/ConnectionBanner";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { StateView } from "@/components/StateView";
import { openTransaction } from "@/features/payment/openTransaction";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatCreationDay, formatTime } from "@/utils/dates";

function CashbackRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation();
  const isTransfer = transaction.kind === "cashback";
  const isTakenBack = transaction.status === "reversed";
  const title = isTransfer ? t("cashback.transferred") : transaction.counterparty;
  const amount = isTransfer
    ? formatNumber(`-${transaction.amount}`)
    : `+${formatNumber(transaction.cashback)}`;
  return (
    <ListRow
      leading={
        isTransfer ? (
          <IconTile icon={Wallet} tone="amber" />
        ) : (
          <CategoryTile category={transaction.category} />
        )
      }
      title={title}
      subtitle={
        isTransfer
          ? formatTime(transaction.createdAt)
          : t("cashback.forPayment", { amount: formatMoney(transaction.amount) })
      }
      label={[title, amount, isTakenBack && t("cashback.takenBack")].filter(Boolean).join(", ")}
      onPress={() => openTransaction(transaction)}
      trailing={
        <AmountColumn
          text={amount}
          color={isTransfer || isTakenBack ? "text" : "green"}
          badge={isTakenBack && { tone: "violet", label: t("cashback.takenBack") }}
        />
      }
    />
  );
}

export function CashbackHistory({ onShowRates }: { onShowRates: () => void }): ReactElement {
  const { t } = useTranslation();
  const history = useInfiniteQuery({
    queryKey: getGetCashbackHistoryQueryKey(),
    queryFn: ({ pageParam }) => getCashbackHistory({ cursor: pageParam }),
    ...CURSOR_PAGINATION_OPTIONS,
  });
  return (
    <PagedList
      query={history}
      getGroupTitle={formatCreationDay}
      renderItem={(transaction) => <CashbackRow transaction={transaction} />}
      header={
        <>
          <ConnectionBanner />
          <CachedDataNotice query={history} />
        </>
      }
      empty={
        <StateView
          icon={BadgePercent}
          tone="green"
          title={t("cashback.emptyTitle")}
          message={t("cashback.emptyMessage")}
          secondaryAction={{ label: t("cashback.seeRates"), onPress: onShowRates }}
        />
      }
    />
  );
}
