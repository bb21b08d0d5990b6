import { zodResolver } from "@hookform/resolvers/zod";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { lookUpMerchant } from "@/api/generated/endpoints";
import type { MerchantBill } from "@/api/generated/endpoints.schemas";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { Card, ListCard } from "@/components/Card";
import { CategoryTile } from "@/components/CategoryTile";
import { FormField } from "@/components/FormField";
import { Header } from "@/components/Header";
import { LargeAmount } from "@/components/LargeAmount";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { StateView } from "@/components/StateView";
import { FieldLabel } from "@/components/TextField";
import { AmountField } from "@/features/payment/AmountField";
import { PaymentScreen } from "@/features/payment/PaymentScreen";
import { decodeQrParameter } from "@/features/payment/qrRoutes";
import { SourceSelector, useSource } from "@/features/payment/SourceSelector";
import { useQuote } from "@/features/payment/useQuote";
import { formatAmountInput, formatMoney, formatNumber, isPositiveAmount } from "@/utils/amounts";
import { amountSchema } from "@/utils/formSchemas";

const tipSchema = z
  .string()
  .transform((text) => (/^[\s0.,]*$/.test(text) ? undefined : text))
  .pipe(amountSchema.optional());
const formSchema = z.object({ amount: amountSchema, tip: tipSchema });

interface QrPaymentFormProps {
  payload: string;
  bill: MerchantBill;
  repeatedAmount?: string;
}

function QrPaymentForm({ payload, bill, repeatedAmount }: QrPaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const fixedAmount = bill.isAmountFixed ? bill.amount : null;
  const initialAmount = fixedAmount ?? repeatedAmount ?? bill.amount ?? "";
  const { control } = useForm({
    mode: "onTouched",
    resolver: zodResolver(formSchema),
    defaultValues: { amount: formatAmountInput(initialAmount), tip: "" },
  });
  const values = useWatch({ control });
  const tip = tipSchema.safeParse(values.tip);
  const [source, setSource] = useSource();
  const destination = tip.success ? ({ type: "merchant", payload, tip: tip.data } as const) : null;
  const quote = useQuote(source, destination, values.amount);
  const surcharge = quote.data?.destination.surcharge;

  return (
    <PaymentScreen title={t("qr.title")} quote={quote}>
      <ListCard>
        <ListRow
          leading={<CategoryTile category="shopping" />}
          title={bill.merchant.name}
          subtitle={bill.merchant.address}
        />
      </ListCard>
      {fixedAmount ? (
        <>
          <Card>
            <Column gap={4} align="center">
              <FieldLabel>{t("qr.fixedAmount")}</FieldLabel>
              <LargeAmount text={formatNumber(fixedAmount)} />
            </Column>
          </Card>
          {quote.data && quote.isShortOfFunds && (
            <Notice
              tone="red"
              message={t("payment.shortfall", { amount: formatMoney(quote.data.shortfall) })}
            />
          )}
          {quote.error && quote.hasAmountError && (
            <Notice tone="red" message={quote.error.message} />
          )}
        </>
      ) : (
        <AmountField control={control} name="amount" quote={quote} presets={["10", "20", "50"]} />
      )}
      {bill.isTipRequested && (
        <FormField
          control={control}
          name="tip"
          label={t("qr.tip")}
          keyboardType="decimal-pad"
          maxLength={20}
        />
      )}
      {!bill.isTipRequested && isPositiveAmount(surcharge) && (
        <Notice tone="blue" message={t("qr.serviceCharge", { amount: formatMoney(surcharge) })} />
      )}
      <SourceSelector source={source} onChange={setSource} quote={quote} />
    </PaymentScreen>
  );
}

/** The server parses the scanned text. The app never interprets it, so a URL is never opened. */
export function QrPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const { code = "", amount } = useLocalSearchParams<{ code?: string; amount?: string }>();
  const payload = decodeQrParameter(code);
  const lookup = useQuery({
    queryKey: ["merchant", payload],
    queryFn: () => lookUpMerchant({ payload }),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  if (lookup.data)
    return <QrPaymentForm payload={payload} bill={lookup.data} repeatedAmount={amount} />;
  return (
    <ScrollScreen header={<Header title={t("qr.title")} />}>
      {lookup.error?.status === 422 ? (
        <StateView
          icon={QrCode}
          tone="amber"
          title={t("qr.refusedTitle")}
          message={lookup.error.message}
          action={{ label: t("qr.scanAgain"), onPress: () => router.dismissTo("/qr") }}
        />
      ) : (
        <QueryView query={lookup}>{() => null}</QueryView>
      )}
    </ScrollScreen>
  );
}
