import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { Quote } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { useStoredValue } from "@/hooks/useStoredValue";

import { ConfirmationSheet } from "./ConfirmationSheet";
import { storedSubmissions } from "./submissions";
import { useQuoteQuery } from "./useQuote";

interface PayButtonProps {
  label: string;
  input: string;
  fetchQuote: (input: string) => Promise<Quote>;
  style?: StyleProp<ViewStyle>;
}

/** A payment without a form: the button asks for the quote and opens its confirmation. */
export function PayButton({ label, input, fetchQuote, style }: PayButtonProps): ReactElement {
  const isOnline = useIsOnline();
  const hasUnresolvedPayment = useStoredValue(storedSubmissions).length > 0;
  const { open, controls } = useSheet();
  const quote = useQuoteQuery(controls.isOpen ? input : null, fetchQuote);
  return (
    <>
      <Button
        isCompact
        label={label}
        isDisabled={!isOnline || hasUnresolvedPayment}
        onPress={open}
        style={style}
      />
      <ConfirmationSheet {...controls} quote={quote} />
    </>
  );
}
