import { z } from "zod/v3";

import type { ProviderField } from "@/api/generated/endpoints.schemas";
import { i18n } from "@/utils/i18n";
import { formatNationalNumber, parseMsisdn } from "@/utils/phoneNumbers";

export type FieldValues = Record<string, string>;

function createFieldSchema(field: ProviderField): z.ZodType<string> {
  const { label, example } = field;
  return z
    .string()
    .transform((text) =>
      field.inputType === "phone"
        ? (parseMsisdn(text) ?? "")
        : text.replace(/[\s-]/g, "").toUpperCase(),
    )
    .refine(
      (value) => new RegExp(`^(?:${field.regex})$`).test(value),
      () => ({ message: i18n.t("providers.fieldInvalid", { label, example }) }),
    );
}

/** Normalizes and checks the values of a provider's fields. */
export function createFieldValuesSchema(fields: ProviderField[]): z.ZodType<FieldValues> {
  return z.object(Object.fromEntries(fields.map((field) => [field.key, createFieldSchema(field)])));
}

/** The text that each input starts with, given values in their normalized form. */
export function buildInitialFieldValues(fields: ProviderField[], values: FieldValues): FieldValues {
  return Object.fromEntries(
    fields.map(({ key, inputType }) => {
      const value = values[key] ?? "";
      return [key, value && inputType === "phone" ? formatNationalNumber(value) : value];
    }),
  );
}
