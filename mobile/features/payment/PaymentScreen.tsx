import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { ErrorNotice, Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { useStoredValue } from "@/hooks/useStoredValue";
import { formatMoney } from "@/utils/amounts";

import { ConfirmationSheet } from "./ConfirmationSheet";
import { PaymentSteps } from "./PaymentSteps";
import { storedSubmissions } from "./submissions";
import type { QuoteQuery } from "./useQuote";

interface PaymentScreenProps {
  title: string;
  subtitle?: string;
  quote: QuoteQuery;
}

/** The frame of every payment form: steps, the live fee and total, and the confirmation. */
export function PaymentScreen({
  title,
  subtitle,
  quote,
  children,
}: PropsWithChildren<PaymentScreenProps>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmationSheet = useSheet();
  const { isOpen: isConfirming } = confirmationSheet.controls;
  // A payment whose outcome is unknown must resolve before another starts, or both could be paid.
  const isRecovering = useStoredValue(storedSubmissions).length > 0 && !isConfirming;
  const canConfirm = quote.data !== undefined && !quote.isShortOfFunds && isOnline && !isRecovering;

  const footer = (
    <>
      {isOnline && isRecovering && <Notice tone="blue" message={t("payment.checkingLast")} />}
      {isOnline && !quote.hasAmountError && (
        <ErrorNotice error={quote.error} onRetry={quote.refetch} />
      )}
      {quote.data && (
        <Row justify="space-between" style={styles.totals}>
          <Text color="muted">{`${t("payment.fee")} ${formatMoney(quote.data.fee)}`}</Text>
          <Text weight="semibold">{`${t("payment.total")} ${formatMoney(quote.data.total)}`}</Text>
        </Row>
      )}
      <Button
        label={t("common.confirm")}
        isDisabled={!canConfirm}
        isLoading={quote.isLoading}
        onPress={confirmationSheet.open}
      />
    </>
  );
  return (
    <ScrollScreen header={<Header title={title} subtitle={subtitle} />} footer={footer}>
      <PaymentSteps stepIndex={isConfirming ? 1 : 0} />
      <ConnectionBanner />
      {children}
      <ConfirmationSheet {...confirmationSheet.controls} quote={quote} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ totals: { flexWrap: "wrap", columnGap: 12 } });
