import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useListCards } from "@/api/generated/endpoints";
import { AmountField } from "@/features/payment/AmountField";
import { PaymentScreen } from "@/features/payment/PaymentScreen";
import { SourceSelector, useSource } from "@/features/payment/SourceSelector";
import { useQuote } from "@/features/payment/useQuote";
import { amountSchema } from "@/utils/formSchemas";

const formSchema = z.object({ amount: amountSchema });

/** Funds the wallet from a card or the phone balance. */
export function AddMoneyScreen(): ReactElement {
  const { t } = useTranslation();
  const { amount = "" } = useLocalSearchParams<{ amount?: string }>();
  const cardToken = useListCards().data?.find((card) => !card.isExpired)?.token;
  const [source, setSource] = useSource(
    cardToken ? { type: "card", cardToken } : { type: "phone_balance" },
  );
  const { control } = useForm({
    mode: "onTouched",
    resolver: zodResolver(formSchema),
    defaultValues: { amount },
  });
  const quote = useQuote(source, { type: "wallet" }, useWatch({ control }).amount);
  return (
    <PaymentScreen title={t("wallet.addMoney")} subtitle={t("common.wallet")} quote={quote}>
      <AmountField control={control} name="amount" quote={quote} />
      <SourceSelector
        source={source}
        onChange={setSource}
        quote={quote}
        balanceType="phone_balance"
      />
    </PaymentScreen>
  );
}
