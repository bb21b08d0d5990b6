import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { lookUpProviderAccount } from "@/api/generated/endpoints";
import type { Template } from "@/api/generated/endpoints.schemas";
import { AmountColumn } from "@/components/AmountColumn";
import { Text } from "@/components/Text";
import { getFormRoute } from "@/features/payment/repeatRoutes";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNumber, isPositiveAmount } from "@/utils/amounts";

import { PayeeRow } from "./PayeeRow";

const BILL_STALE_TIME_MS = 10 * 60_000;

interface TemplateRowProps {
  template: Template;
  /** Puts the amount under the name, for a row that shares its width with a button. */
  isNarrow?: boolean;
}

/** Opens the template's payment form, with the amount due where the provider reports one. */
export function TemplateRow({ template, isNarrow }: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { providerId = "", fieldValues = {} } = template.destination;
  const amountDue = useQuery({
    queryKey: ["bill", providerId, fieldValues],
    queryFn: () => lookUpProviderAccount(providerId, { fieldValues }),
    enabled: providerId !== "",
    staleTime: BILL_STALE_TIME_MS,
  }).data?.amountDue;
  const hasBill = isPositiveAmount(amountDue);
  const amount = hasBill ? amountDue : template.amount;
  const text =
    amount &&
    (hasBill ? t("providers.amountDue", { amount: formatNumber(amount) }) : formatNumber(amount));
  const route = getFormRoute(template.destination, amount ?? "");
  return (
    <PayeeRow
      payee={template}
      trailing={!isNarrow && <AmountColumn text={text ?? ""} />}
      footer={
        isNarrow &&
        text && (
          <Text variant="caption" weight="semibold" isTabular>
            {text}
          </Text>
        )
      }
      isDisabled={!isOnline}
      onPress={() => route && router.push(route)}
    />
  );
}
