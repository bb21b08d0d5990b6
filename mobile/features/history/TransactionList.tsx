import type { ReactElement } from "react";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { PagedList } from "@/components/PagedList";
import { formatDay } from "@/utils/dates";

import { TransactionRow } from "./TransactionRow";
import type { HistoryQuery } from "./useHistory";

interface TransactionListProps {
  query: HistoryQuery;
  header?: ReactElement;
  empty: ReactElement;
}

function getDayTitle(transaction: Transaction): string {
  return formatDay(transaction.createdAt);
}

export function TransactionList(props: TransactionListProps): ReactElement {
  return (
    <PagedList
      {...props}
      getGroupTitle={getDayTitle}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
