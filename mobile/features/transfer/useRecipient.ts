import { createCardToken, lookUpRecipient } from "@/api/generated/endpoints";
import type { Destination } from "@/api/generated/endpoints.schemas";
import { type FormQuery, useFormQuery } from "@/hooks/useFormQuery";
import { i18n } from "@/utils/i18n";

import type { RecipientInput } from "./recipientInput";

export interface Recipient {
  destination: Destination;
  description: string;
  isForeign: boolean;
}

async function fetchRecipient(input: RecipientInput): Promise<Recipient> {
  if ("msisdn" in input) {
    const { msisdn, name } = await lookUpRecipient(input);
    return {
      destination: { type: "recipient_wallet", msisdn },
      description: [name, i18n.t("transfer.navoWallet")].filter(Boolean).join(" · "),
      isForeign: false,
    };
  }
  const card = await createCardToken({ number: input.cardNumber });
  const details = card.isForeign ? [card.countryName, card.currency] : [card.issuerName];
  return {
    destination: { type: "card", cardToken: card.token },
    description: [card.scheme, ...details].join(" · "),
    isForeign: card.isForeign,
  };
}

/** Resolves a phone number to a wallet, and exchanges a card number for its token. */
export function useRecipient(input: RecipientInput | null): FormQuery<Recipient> {
  return useFormQuery("recipient", input, fetchRecipient);
}
