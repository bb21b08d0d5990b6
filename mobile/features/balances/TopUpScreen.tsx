import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { PhoneField } from "@/components/FormField";
import { Row } from "@/components/Stack";
import { ContactPickerButton } from "@/features/contacts/ContactPickerButton";
import { AmountField } from "@/features/payment/AmountField";
import { PaymentScreen } from "@/features/payment/PaymentScreen";
import { SourceSelector, useSource } from "@/features/payment/SourceSelector";
import { useQuote } from "@/features/payment/useQuote";
import { amountSchema, msisdnSchema } from "@/utils/formSchemas";
import { formatPhoneInput, parseMsisdn } from "@/utils/phoneNumbers";

const formSchema = z.object({ msisdn: msisdnSchema, amount: amountSchema });

export function TopUpScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ msisdn?: string; amount?: string }>();
  const { control, setValue } = useForm({
    mode: "onTouched",
    resolver: zodResolver(formSchema),
    defaultValues: { msisdn: formatPhoneInput(params.msisdn ?? ""), amount: params.amount ?? "" },
  });
  const values = useWatch({ control });
  const msisdn = parseMsisdn(values.msisdn ?? "");
  const [source, setSource] = useSource();
  const quote = useQuote(source, msisdn ? { type: "phone_balance", msisdn } : null, values.amount);
  const contactPicker = (
    <Row style={{ marginRight: -12 }}>
      <ContactPickerButton
        onPick={(picked) => setValue("msisdn", formatPhoneInput(picked), { shouldValidate: true })}
      />
    </Row>
  );
  return (
    <PaymentScreen title={t("balances.topUpTitle")} quote={quote}>
      <PhoneField
        control={control}
        name="msisdn"
        label={t("common.phoneNumber")}
        trailing={contactPicker}
      />
      <AmountField
        control={control}
        name="amount"
        quote={quote}
        presets={["10", "20", "50", "100"]}
      />
      <SourceSelector source={source} onChange={setSource} quote={quote} />
    </PaymentScreen>
  );
}
