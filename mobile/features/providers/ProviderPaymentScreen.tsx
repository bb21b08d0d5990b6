import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { lookUpProviderAccount, useListProviders } from "@/api/generated/endpoints";
import type { Provider } from "@/api/generated/endpoints.schemas";
import { Header } from "@/components/Header";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { AmountField } from "@/features/payment/AmountField";
import { PaymentScreen } from "@/features/payment/PaymentScreen";
import {
  ProviderFieldInputs,
  type ProviderFormValues,
} from "@/features/payment/ProviderFieldInputs";
import {
  buildInitialFieldValues,
  createFieldValuesSchema,
} from "@/features/payment/providerFields";
import { SourceSelector, useSource } from "@/features/payment/SourceSelector";
import { useQuote } from "@/features/payment/useQuote";
import { useFormQuery } from "@/hooks/useFormQuery";
import { formatNumber, isPositiveAmount } from "@/utils/amounts";
import { amountSchema } from "@/utils/formSchemas";

import { AccountLookupNotice } from "./AccountLookupNotice";

function ProviderPaymentForm({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  // Repeat passes the amount, and one parameter per field of the provider.
  const params = useLocalSearchParams<Record<string, string>>();
  const fieldValuesSchema = useMemo(() => createFieldValuesSchema(provider.fields), [provider]);
  const { control } = useForm<ProviderFormValues>({
    mode: "onTouched",
    resolver: zodResolver(z.object({ fieldValues: fieldValuesSchema, amount: amountSchema })),
    defaultValues: {
      fieldValues: buildInitialFieldValues(provider.fields, params),
      amount: params.amount ?? "",
    },
  });
  const values = useWatch({ control });
  const fieldValues = fieldValuesSchema.safeParse(values.fieldValues).data ?? null;
  const lookup = useFormQuery(`lookup:${provider.id}`, fieldValues, (input) =>
    lookUpProviderAccount(provider.id, { fieldValues: input }),
  );
  const [source, setSource] = useSource();
  const destination =
    fieldValues && !lookup.error
      ? ({ type: "provider", providerId: provider.id, fieldValues } as const)
      : null;
  const quote = useQuote(source, destination, values.amount);

  const amountDue = lookup.data?.amountDue;
  const fullBill = isPositiveAmount(amountDue)
    ? { amount: amountDue, label: t("providers.fullBill", { amount: formatNumber(amountDue) }) }
    : undefined;
  return (
    <PaymentScreen
      title={provider.name}
      subtitle={t(`common.categories.${provider.category}`)}
      quote={quote}
    >
      <ProviderFieldInputs control={control} fields={provider.fields} />
      <AccountLookupNotice lookup={lookup} />
      <AmountField control={control} name="amount" quote={quote} suggestion={fullBill} />
      <SourceSelector source={source} onChange={setSource} quote={quote} />
    </PaymentScreen>
  );
}

export function ProviderPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const providers = useListProviders();
  const provider = providers.data?.find((item) => item.id === id);
  if (provider) return <ProviderPaymentForm provider={provider} />;
  return (
    <ScrollScreen header={<Header title={t("wallet.services")} />}>
      <QueryView query={providers}>{() => <Redirect href="/providers" />}</QueryView>
    </ScrollScreen>
  );
}
