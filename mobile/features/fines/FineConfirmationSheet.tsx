import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { convertToApiError } from "@/api/errors";
import { refreshAccountData } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CategoryTile } from "@/components/CategoryTile";
import { DetailRow } from "@/components/DetailRow";
import { LargeAmount } from "@/components/LargeAmount";
import { ErrorNotice, Notice } from "@/components/Notice";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { describeSource } from "@/features/payment/descriptions";
import { abandonSubmissions, submitQuote } from "@/features/payment/submissions";
import { hasQuoteExpired } from "@/features/payment/useQuote";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { playErrorHaptic, playTapHaptic } from "@/utils/haptics";

import type { FineResult } from "./FineResults";
import { type QuotedFine, sumQuotes, type useFineQuotes } from "./useFineQuotes";

/** A refusal affects its own fine. An unknown outcome stops the run, which is safe to repeat. */
async function payFines(items: QuotedFine[]): Promise<FineResult[]> {
  const results: FineResult[] = [];
  for (const [index, { fine, quote }] of items.entries()) {
    try {
      results.push({ fine, transaction: await submitQuote(quote) });
    } catch (error) {
      const apiError = convertToApiError(error);
      if (!apiError.isRefusal) throw apiError;
      const refusal = apiError.message;
      // The user dismissed the PIN prompt, which each remaining fine would show again.
      if (apiError.code === "pin_confirmation_required") {
        return [...results, ...items.slice(index).map((item) => ({ fine: item.fine, refusal }))];
      }
      results.push({ fine, refusal });
    }
  }
  return results;
}

interface FineConfirmationSheetProps extends SheetControls {
  quotes: ReturnType<typeof useFineQuotes>;
  onPaid: (results: FineResult[]) => void;
}

export function FineConfirmationSheet(props: FineConfirmationSheetProps): ReactElement {
  const { isOpen, onClose, quotes, onPaid } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const payment = useMutation({
    mutationFn: payFines,
    onMutate: playTapHaptic,
    onSuccess: (results) => {
      onClose();
      onPaid(results);
    },
    onError: () => {
      playErrorHaptic();
      void refreshAccountData();
    },
  });
  // The list unmounts this sheet when a refresh shows that no fine is left.
  useEffect(() => abandonSubmissions, []);
  // A retry must send the quotes that the unanswered run sent.
  const items = payment.variables ?? quotes.items;
  const source = items[0]?.quote.source;
  const total = sumQuotes(items, "total");

  function submitFines(): void {
    if (payment.isIdle && items.some(({ quote }) => hasQuoteExpired(quote))) quotes.refetch();
    else payment.mutate(items);
  }

  function closeSheet(): void {
    abandonSubmissions();
    payment.reset();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} isLocked={payment.isPending}>
      {source ? (
        <>
          <Column align="center" gap={6}>
            <CategoryTile category="fines" size={52} />
            <Text color="muted">{t("fines.count", { count: items.length })}</Text>
            <LargeAmount text={formatNumber(total)} />
          </Column>
          <Card isInset>
            {items.map(({ fine }) => (
              <DetailRow
                key={fine.decreeNo}
                label={fine.violation}
                value={formatMoney(fine.amount)}
              />
            ))}
            <DetailRow label={t("payment.fee")} value={formatMoney(sumQuotes(items, "fee"))} />
            <DetailRow label={t("payment.from")} value={describeSource(source)} />
          </Card>
          {payment.isError && <Notice tone="red" message={t("payment.outcomeUnknown")} />}
          <Button
            label={
              payment.isError ? t("common.retry") : t("payment.pay", { amount: formatMoney(total) })
            }
            isDisabled={!isOnline && !payment.isError}
            isLoading={payment.isPending || quotes.isLoading}
            onPress={submitFines}
          />
        </>
      ) : (
        <ErrorNotice error={quotes.error} onRetry={quotes.refetch} />
      )}
    </Sheet>
  );
}
