import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { type FormControlProps, FormField } from "@/components/FormField";
import { Text } from "@/components/Text";
import { CURRENCY } from "@/constants/market";

/** An amount that is saved for later, so it has no quote. */
export function MoneyField<Values extends FieldValues, Output>(
  props: FormControlProps<Values, Output> & { label: string },
): ReactElement {
  return (
    <FormField
      {...props}
      keyboardType="decimal-pad"
      maxLength={20}
      trailing={<Text color="muted">{CURRENCY}</Text>}
    />
  );
}
