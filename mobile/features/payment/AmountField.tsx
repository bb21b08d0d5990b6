import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, ChipRow } from "@/components/Chip";
import { type FormControlProps, FormField } from "@/components/FormField";
import { Text } from "@/components/Text";
import { CURRENCY } from "@/constants/market";
import { formatAmountInput, formatMoney, parseAmount } from "@/utils/amounts";

import type { QuoteQuery } from "./useQuote";

const DEFAULT_PRESETS = ["50", "100", "200"];

interface AmountFieldProps<Values extends FieldValues, Output> extends FormControlProps<
  Values,
  Output
> {
  quote: QuoteQuery;
  label?: string;
  presets?: string[];
  /** A named amount before the presets, such as the full bill. */
  suggestion?: { amount: string; label: string };
}

export function AmountField<Values extends FieldValues, Output>(
  props: AmountFieldProps<Values, Output>,
): ReactElement {
  const { control, name, quote, label, presets = DEFAULT_PRESETS, suggestion } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const parsedAmount = parseAmount(field.value);

  function getError(): string | undefined {
    // "0" can still become "0.50"; the form reports it when the field loses focus.
    if (parsedAmount.error && !["empty", "notPositive"].includes(parsedAmount.error)) {
      return t(`common.amountErrors.${parsedAmount.error}`);
    }
    if (quote.data && quote.isShortOfFunds) {
      return t("payment.shortfall", { amount: formatMoney(quote.data.shortfall) });
    }
    return quote.hasAmountError ? quote.error?.message : undefined;
  }

  const presetChoices = presets.map((amount) => ({ amount, label: amount }));
  const choices = suggestion ? [suggestion, ...presetChoices] : presetChoices;
  return (
    <>
      <FormField
        control={control}
        name={name}
        label={label ?? t("payment.amount")}
        isLarge
        placeholder="0"
        keyboardType="decimal-pad"
        maxLength={20}
        error={getError()}
        trailing={
          <Text color="muted" maxFontSizeMultiplier={1.6} style={styles.currency}>
            {CURRENCY}
          </Text>
        }
      />
      {choices.length > 0 && (
        <ChipRow>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              isSelected={parseAmount(choice.amount).amount === parsedAmount.amount}
              onPress={() => field.onChange(formatAmountInput(choice.amount))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ currency: { fontSize: 17 } });
