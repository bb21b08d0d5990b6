/** Rules of the inputs that several forms share. Messages are translated when they are shown. */
import { z } from "zod/v3";

import { parseAmount } from "./amounts";
import { i18n } from "./i18n";
import { parseMsisdn } from "./phoneNumbers";

export const msisdnSchema = z.string().transform((text, context) => {
  const msisdn = parseMsisdn(text);
  if (msisdn) return msisdn;
  context.addIssue({ code: "custom", message: i18n.t("common.msisdnInvalid") });
  return z.NEVER;
});

export const amountSchema = z.string().transform((text, context) => {
  const { amount, error } = parseAmount(text);
  if (!error) return amount;
  context.addIssue({ code: "custom", message: i18n.t(`common.amountErrors.${error}`) });
  return z.NEVER;
});
