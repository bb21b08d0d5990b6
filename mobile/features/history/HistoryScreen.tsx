import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getGetHistoryQueryKey, getHistory } from "@/api/generated/endpoints";
import type { Transaction } from "@/api/generated/endpoints.schemas";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { StateView } from "@/components/StateView";
import { formatDay } from "@/utils/dates";

import { TransactionRow } from "./TransactionRow";

function getDayTitle(transaction: Transaction): string {
  return formatDay(transaction.createdAt);
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const history = useInfiniteQuery({
    queryKey: getGetHistoryQueryKey(),
    queryFn: ({ pageParam }) => getHistory({ cursor: pageParam }),
    ...CURSOR_PAGINATION_OPTIONS,
  });
  return (
    <Screen header={<Header isRoot title={t("history.title")} />}>
      <PagedList
        query={history}
        getGroupTitle={getDayTitle}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        header={<CachedDataNotice query={history} />}
        empty={
          <StateView
            icon={ReceiptText}
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
            action={{ label: t("history.emptyAction"), onPress: () => router.push("/providers") }}
          />
        }
      />
    </Screen>
  );
}
