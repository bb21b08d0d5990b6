import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import type { ProviderField } from "@/api/generated/endpoints.schemas";
import { FormField, PhoneField } from "@/components/FormField";

import type { FieldValues } from "./providerFields";

export interface ProviderFormValues {
  fieldValues: FieldValues;
  amount: string;
}

interface ProviderFieldInputsProps {
  control: Control<ProviderFormValues>;
  fields: ProviderField[];
}

export function ProviderFieldInputs({ control, fields }: ProviderFieldInputsProps): ReactElement[] {
  return fields.map(({ key, label, inputType }) => {
    const fieldProps = { control, name: `fieldValues.${key}` as const, label };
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
