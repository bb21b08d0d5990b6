import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Quote } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useStoredValue } from "@/hooks/useStoredValue";
import { formatMoney } from "@/utils/amounts";

import { PaymentSteps } from "./PaymentSteps";
import { storedSubmissions } from "./submissions";

interface PaymentLayoutProps {
  title: string;
  subtitle?: string;
  totals: Pick<Quote, "fee" | "total"> | undefined;
  errorNotice: ReactNode;
  isLoading: boolean;
  isShortOfFunds: boolean;
  isConfirming: boolean;
  onConfirm: () => void;
}

/** The frame of every payment form: steps, the live fee and total, and Confirm. */
export function PaymentLayout(props: PropsWithChildren<PaymentLayoutProps>): ReactElement {
  const { title, subtitle, totals, isConfirming, children } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // A payment whose outcome is unknown must resolve before another starts, or both could be paid.
  const isRecovering = useStoredValue(storedSubmissions).length > 0 && !isConfirming;
  const canConfirm = totals !== undefined && !props.isShortOfFunds && isOnline && !isRecovering;

  const footer = (
    <>
      {isOnline && isRecovering && <Notice tone="blue" message={t("payment.checkingLast")} />}
      {isOnline && props.errorNotice}
      {totals && (
        <Row justify="space-between" style={styles.totals}>
          <Text
            color="muted"
            maxFontSizeMultiplier={1.4}
          >{`${t("payment.fee")} ${formatMoney(totals.fee)}`}</Text>
          <Text
            weight="semibold"
            maxFontSizeMultiplier={1.4}
          >{`${t("payment.total")} ${formatMoney(totals.total)}`}</Text>
        </Row>
      )}
      <Button
        label={t("common.confirm")}
        isDisabled={!canConfirm}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
    </>
  );
  return (
    <ScrollScreen header={<Header title={title} subtitle={subtitle} />} footer={footer}>
      <PaymentSteps stepIndex={isConfirming ? 1 : 0} />
      <ConnectionBanner />
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ totals: { flexWrap: "wrap", columnGap: 12 } });
