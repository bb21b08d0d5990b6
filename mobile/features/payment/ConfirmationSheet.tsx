import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Quote } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { LargeAmount } from "@/components/LargeAmount";
import { ErrorNotice, Notice } from "@/components/Notice";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatTime } from "@/utils/dates";
import { playErrorHaptic, playTapHaptic } from "@/utils/haptics";

import { describeCounterparty, listOperationDetails } from "./descriptions";
import { OperationTile } from "./OperationTile";
import { openReceipt } from "./openReceipt";
import { abandonSubmissions, submitQuote } from "./submissions";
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
  const submission = useMutation({
    mutationFn: (confirmedQuote: Quote) => submitQuote(confirmedQuote.id),
    onMutate: playTapHaptic,
    onSuccess: (transaction) => {
      onClose();
      openReceipt(transaction);
    },
    onError: (error) => {
      playErrorHaptic();
      // The user sees the new figures, and confirms again.
      if (error.isRefusal) quote.refetch();
    },
  });
  const isOutcomeUnknown = submission.isError && !submission.error.isRefusal;
  // A retry must send the quote that the unanswered request sent.
  const shownQuote = isOutcomeUnknown || submission.isPending ? submission.variables : quote.data;

  function closeSheet(): void {
    abandonSubmissions();
    submission.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} isLocked={submission.isPending}>
      {shownQuote && <QuoteSummary quote={shownQuote} />}
      {isOutcomeUnknown ? (
        <Notice tone="red" message={t("payment.outcomeUnknown")} />
      ) : (
        <ErrorNotice error={quote.error ?? submission.error} onRetry={quote.refetch} />
      )}
      {shownQuote && (
        <Button
          label={
            isOutcomeUnknown
              ? t("common.retry")
              : t(shownQuote.direction === "in" ? "payment.move" : "payment.pay", {
                  amount: formatMoney(shownQuote.total),
                })
          }
          isLoading={submission.isPending || quote.isLoading}
          isDisabled={!isOutcomeUnknown && (!isOnline || quote.isShortOfFunds)}
          onPress={() => submission.mutate(shownQuote)}
        />
      )}
    </Sheet>
  );
}
