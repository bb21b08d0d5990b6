import type { ReactElement } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { CALLING_CODE } from "@/constants/market";
import { useColors } from "@/hooks/useColors";
import { formatPhoneInput } from "@/utils/phoneNumbers";

import { Text } from "./Text";
import { TextField, type TextFieldProps } from "./TextField";

export interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface FormFieldProps<Values extends FieldValues, Output>
  extends FormControlProps<Values, Output>, TextFieldProps {
  /** Rewrites the text as it is typed, for example to group digits. */
  formatInput?: (text: string) => string;
}

/** A TextField bound to react-hook-form. `error` is the server's, shown when the form has none. */
export function FormField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { control, name, formatInput, error, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={(text) => field.onChange(formatInput ? formatInput(text) : text)}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

export function PhoneField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const colors = useColors();
  const prefix = (
    <>
      <Text color="muted" maxFontSizeMultiplier={1.6} style={styles.prefix}>
        {CALLING_CODE}
      </Text>
      <View style={[styles.separator, { backgroundColor: colors.fieldBorder }]} />
    </>
  );
  return (
    <FormField
      leading={prefix}
      keyboardType="phone-pad"
      maxLength={32}
      formatInput={formatPhoneInput}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  prefix: { fontSize: 17 },
  separator: { width: 1, height: 24 },
});
