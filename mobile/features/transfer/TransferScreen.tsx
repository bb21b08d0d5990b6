import { zodResolver } from "@hookform/resolvers/zod";
import { router, useLocalSearchParams } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import CreditCard from "lucide-react-native/icons/credit-card";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { z } from "zod/v3";

import type { Destination } from "@/api/generated/endpoints.schemas";
import { Card, ListCard } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Column, Row } from "@/components/Stack";
import { FieldLabel } from "@/components/TextField";
import { ContactPickerButton } from "@/features/contacts/ContactPickerButton";
import { AmountField } from "@/features/payment/AmountField";
import { listConversionDetails } from "@/features/payment/descriptions";
import { PaymentScreen } from "@/features/payment/PaymentScreen";
import { RateCountdown } from "@/features/payment/RateCountdown";
import { SourceSelector, useSource } from "@/features/payment/SourceSelector";
import { useQuote } from "@/features/payment/useQuote";
import { amountSchema } from "@/utils/formSchemas";
import { i18n } from "@/utils/i18n";
import { formatPhoneInput } from "@/utils/phoneNumbers";

import { scannedMsisdnResult } from "./NumberScannerScreen";
import { RecentRecipients } from "./RecentRecipients";
import { formatRecipientInput, parseRecipientInput } from "./recipientInput";
import { RecipientNotice } from "./RecipientNotice";
import { useRecipient } from "./useRecipient";

type KnownRecipient = Pick<Destination, "msisdn" | "cardToken" | "cardName">;

const formSchema = z.object({
  recipient: z
    .string()
    .refine(parseRecipientInput, () => ({ message: i18n.t("transfer.recipientInvalid") })),
  amount: amountSchema,
});

export function TransferScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<KnownRecipient & { amount?: string }>();
  const { control, setValue } = useForm({
    mode: "onTouched",
    resolver: zodResolver(formSchema),
    defaultValues: {
      recipient: formatPhoneInput(params.msisdn ?? ""),
      amount: params.amount ?? "",
    },
  });
  const { recipient: recipientText = "", amount } = useWatch({ control });
  // An earlier recipient's card is known only by its token and masked number.
  const [{ cardToken, cardName = "" }, setKnownCard] = useState<KnownRecipient>(params);
  const recipient = useRecipient(cardToken ? null : parseRecipientInput(recipientText));
  const [source, setSource] = useSource();
  const destination = cardToken
    ? ({ type: "card", cardToken } as const)
    : recipient.data?.destination;
  const quote = useQuote(source, destination ?? null, amount);
  const conversion = quote.data?.destination.conversion;

  function selectRecipient(selection: KnownRecipient): void {
    setKnownCard(selection);
    if (selection.msisdn)
      setValue("recipient", formatPhoneInput(selection.msisdn), { shouldValidate: true });
  }

  const isNarrow = useWindowDimensions().width < 360;
  const scanButton = (
    <IconButton
      icon={Camera}
      color="blue"
      label={t("scanner.title")}
      onPress={() => scannedMsisdnResult.request((msisdn) => selectRecipient({ msisdn }))}
    />
  );
  const clearButton = (
    <IconButton icon={X} color="muted" label={t("common.clear")} onPress={() => setKnownCard({})} />
  );
  return (
    <PaymentScreen title={t("transfer.title")} quote={quote}>
      <SourceSelector source={source} onChange={setSource} quote={quote} />
      {cardToken ? (
        <Column gap={6}>
          <FieldLabel>{t("payment.recipient")}</FieldLabel>
          <ListCard>
            <ListRow
              leading={<IconTile icon={CreditCard} tone="violet" />}
              title={cardName}
              trailing={clearButton}
            />
          </ListCard>
        </Column>
      ) : (
        <FormField
          control={control}
          name="recipient"
          label={t("transfer.recipient")}
          keyboardType="phone-pad"
          autoComplete="off"
          maxLength={32}
          formatInput={formatRecipientInput}
          // A card number must stay whole beside the two buttons.
          maxFontSizeMultiplier={1.2}
          style={isNarrow && styles.narrowField}
          trailing={
            <Row style={styles.fieldActions}>
              <ContactPickerButton onPick={(msisdn) => selectRecipient({ msisdn })} />
              {scanButton}
            </Row>
          }
        />
      )}
      {!cardToken && !recipientText && <RecentRecipients onSelect={selectRecipient} />}
      <RecipientNotice
        recipient={recipient}
        onTopUp={() =>
          router.replace({ pathname: "/top-up", params: { msisdn: recipientText, amount } })
        }
      />
      <AmountField
        control={control}
        name="amount"
        quote={quote}
        label={t("transfer.amount")}
        presets={recipient.data?.isForeign ? [] : undefined}
      />
      {quote.data && conversion && (
        <Card>
          {listConversionDetails(conversion).map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
          <RateCountdown expiresAt={quote.data.expiresAt} onRefresh={quote.refetch} />
        </Card>
      )}
    </PaymentScreen>
  );
}

const styles = StyleSheet.create({
  // Sixteen digits fit beside the two buttons.
  narrowField: { fontSize: 14 },
  fieldActions: { marginRight: -10 },
});
