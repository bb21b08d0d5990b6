import type { PropsWithChildren, ReactElement } from "react";

import { ErrorNotice } from "@/components/Notice";
import { useSheet } from "@/hooks/useSheet";

import { ConfirmationSheet } from "./ConfirmationSheet";
import { PaymentLayout } from "./PaymentLayout";
import { hasQuoteExpired, type QuoteQuery } from "./useQuote";

interface PaymentScreenProps {
  title: string;
  subtitle?: string;
  quote: QuoteQuery;
}

/** A form that pays one quote, with its confirmation. */
export function PaymentScreen(props: PropsWithChildren<PaymentScreenProps>): ReactElement {
  const { quote, children, ...titleProps } = props;
  const confirmationSheet = useSheet();

  function openConfirmation(): void {
    if (quote.data && hasQuoteExpired(quote.data)) quote.refetch();
    confirmationSheet.open();
  }

  return (
    <PaymentLayout
      {...titleProps}
      totals={quote.data}
      errorNotice={
        !quote.hasAmountError && <ErrorNotice error={quote.error} onRetry={quote.refetch} />
      }
      isLoading={quote.isLoading}
      isShortOfFunds={quote.isShortOfFunds}
      isConfirming={confirmationSheet.controls.isOpen}
      onConfirm={openConfirmation}
    >
      {children}
      <ConfirmationSheet {...confirmationSheet.controls} quote={quote} />
    </PaymentLayout>
  );
}
