import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Quote } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { LargeAmount } from "@/components/LargeAmount";
import { ErrorNotice, Notice } from "@/components/Notice";
import { OtpEntry } from "@/components/OtpEntry";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { ListSkeleton } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useCountdown } from "@/hooks/useCountdown";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatTime } from "@/utils/dates";

import { describeAction, describeCounterparty, listOperationDetails } from "./descriptions";
import { OperationTile } from "./OperationTile";
import { PinPrompt } from "./PinPrompt";
import { RateCountdown } from "./RateCountdown";
import { useConfirmation } from "./useConfirmation";
import type { QuoteQuery } from "./useQuote";

function QuoteSummary({ quote }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column align="center" gap={4}>
        <OperationTile operation={quote} size={52} />
        <Text color="muted" align="center" style={{ marginTop: 4 }}>
          {describeCounterparty(quote)}
        </Text>
        <LargeAmount text={formatNumber(quote.total)} />
      </Column>
      <Card isInset>
        {listOperationDetails(quote).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
      {quote.duplicatePaidAt && (
        <Notice
          isAnnounced
          tone="amber"
          message={t("payment.duplicate", { time: formatTime(quote.duplicatePaidAt) })}
        />
      )}
    </>
  );
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  quote,
}: SheetControls & { quote: QuoteQuery }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmation = useConfirmation(quote, onClose);
  const { acceptedQuote, step, otpResendAt, isBusy, isOutcomeUnknown } = confirmation;
  const shownQuote = acceptedQuote ?? quote.data;
  const isExpired = useCountdown(isOpen ? shownQuote?.expiresAt : undefined) === 0 && isOpen;

  function renderButton(currentQuote: Quote): ReactElement {
    const isLoading = isBusy || quote.isLoading;
    const acceptCurrentQuote = (): void => confirmation.acceptQuote(currentQuote);
    if (isOutcomeUnknown) return <Button label={t("common.retry")} onPress={acceptCurrentQuote} />;
    return (
      <Button
        label={isExpired ? t("payment.requote") : describeAction(currentQuote)}
        isLoading={isLoading}
        isDisabled={!isOnline || quote.isShortOfFunds}
        onPress={isExpired ? quote.refetch : acceptCurrentQuote}
      />
    );
  }

  function renderStep(currentQuote: Quote): ReactElement {
    const purpose = `${formatMoney(currentQuote.total)} · ${describeCounterparty(currentQuote)}`;
    if (step === "pin") {
      return (
        <PinPrompt
          message={purpose}
          submitPin={(pin) => confirmation.submit(currentQuote, { pin })}
        />
      );
    }
    if (step === "otp" && otpResendAt) {
      return (
        <Column gap={20}>
          <Column gap={6}>
            <Text role="heading" variant="heading" align="center">
              {t("payment.otpTitle")}
            </Text>
            <Text color="muted" align="center">
              {purpose}
            </Text>
          </Column>
          <OtpEntry
            resendAt={otpResendAt}
            verifyOtp={(otp) => confirmation.submit(currentQuote, { otp })}
            resendOtp={() => confirmation.resendOtp(currentQuote)}
          />
        </Column>
      );
    }
    return (
      <>
        <QuoteSummary quote={currentQuote} />
        {currentQuote.destination.conversion && !acceptedQuote && (
          <RateCountdown expiresAt={currentQuote.expiresAt} />
        )}
        {quote.isShortOfFunds && !acceptedQuote && (
          <Notice
            tone="red"
            message={t("payment.shortfall", { amount: formatMoney(currentQuote.shortfall) })}
          />
        )}
        {isOutcomeUnknown ? (
          <Notice tone="red" message={t("payment.outcomeUnknown")} />
        ) : (
          <ErrorNotice error={confirmation.error} />
        )}
        {renderButton(currentQuote)}
      </>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={confirmation.closeSheet} isLocked={isBusy}>
      {shownQuote ? (
        renderStep(shownQuote)
      ) : (
        <>
          {quote.isLoading && <ListSkeleton rowCount={3} />}
          <ErrorNotice error={quote.error} onRetry={quote.refetch} />
        </>
      )}
    </Sheet>
  );
}
