import type { ReactElement, ReactNode } from "react";

import type { Template } from "@/api/generated/endpoints.schemas";
import { CategoryTile } from "@/components/CategoryTile";
import { ListRow } from "@/components/ListRow";
import { formatAccountNumber } from "@/utils/accountNumbers";

/** What a template and a schedule have in common. */
export type Payee = Pick<
  Template,
  "name" | "destination" | "category" | "accountNumber" | "amount"
>;

interface PayeeRowProps {
  payee: Payee;
  trailing?: ReactNode;
  footer?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function PayeeRow({ payee, ...rowProps }: PayeeRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<CategoryTile category={payee.category} />}
      title={payee.name}
      subtitle={formatAccountNumber(payee.accountNumber ?? "")}
    />
  );
}
