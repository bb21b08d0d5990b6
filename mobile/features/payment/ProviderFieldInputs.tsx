import type { ReactElement } from "react";
import type { Control, Path } from "react-hook-form";

import type { ProviderField } from "@/api/generated/endpoints.schemas";
import { FormField, PhoneField } from "@/components/FormField";

import type { FieldValues } from "./providerFields";

export interface ProviderFormValues {
  fieldValues: FieldValues;
  amount: string;
}

interface ProviderFieldInputsProps<Values extends { fieldValues: FieldValues }, Output> {
  control: Control<Values, unknown, Output>;
  fields: ProviderField[];
}

export function ProviderFieldInputs<Values extends { fieldValues: FieldValues }, Output>({
  control,
  fields,
}: ProviderFieldInputsProps<Values, Output>): ReactElement[] {
  return fields.map(({ key, label, inputType }) => {
    const name = `fieldValues.${key}` as Path<Values>; // TypeScript cannot resolve a generic Path.
    const fieldProps = { control, name, label };
    if (inputType === "phone") return <PhoneField key={key} {...fieldProps} />;
    return (
      <FormField
        key={key}
        {...fieldProps}
        keyboardType={inputType === "digits" ? "number-pad" : "default"}
        autoCapitalize="characters"
        maxLength={100}
      />
    );
  });
}
