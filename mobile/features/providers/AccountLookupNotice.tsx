import CircleCheck from "lucide-react-native/icons/circle-check";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ProviderAccount } from "@/api/generated/endpoints.schemas";
import { ErrorNotice, Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import type { FormQuery } from "@/hooks/useFormQuery";
import { formatNumber, isPositiveAmount } from "@/utils/amounts";

export function AccountLookupNotice({
  lookup,
}: {
  lookup: FormQuery<ProviderAccount>;
}): ReactElement {
  const { t } = useTranslation();
  if (lookup.isLoading)
    return <Notice tone="neutral" icon={Search} message={t("providers.checkingAccount")} />;
  if (!lookup.data) return <ErrorNotice error={lookup.error} onRetry={lookup.refetch} />;

  const { holderName, amountDue } = lookup.data;
  const bill = amountDue !== null && (
    <Text variant="caption" weight="bold" color="green">
      {isPositiveAmount(amountDue)
        ? t("providers.amountDue", { amount: formatNumber(amountDue) })
        : t("providers.nothingDue")}
    </Text>
  );
  return (
    <Notice
      isAnnounced
      tone="green"
      icon={CircleCheck}
      message={holderName ?? t("providers.accountFound")}
      trailing={bill}
    />
  );
}
