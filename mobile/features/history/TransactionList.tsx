import type { ReactElement } from "react";

import { PagedList } from "@/components/PagedList";
import { formatCreationDay } from "@/utils/dates";

import { TransactionRow } from "./TransactionRow";
import type { HistoryQuery } from "./useHistory";

interface TransactionListProps {
  query: HistoryQuery;
  header?: ReactElement;
  empty: ReactElement;
}

export function TransactionList(props: TransactionListProps): ReactElement {
  return (
    <PagedList
      {...props}
      getGroupTitle={formatCreationDay}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
