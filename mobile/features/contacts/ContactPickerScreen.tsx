import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { defineScreenResult } from "@/features/payment/screenResults";
import { goBack } from "@/utils/navigation";

import { ContactList } from "./ContactList";
import type { Contact } from "./contacts";
import { isMsisdn } from "./numbers";

export const pickedMsisdnResult = defineScreenResult<string>("/pick-contact");

function selectRowPerMsisdn(contacts: Contact[]): Contact[] {
  return contacts.flatMap((contact) =>
    contact.numbers
      .filter(isMsisdn)
      .map((msisdn) => ({ ...contact, id: `${contact.id}:${msisdn}`, numbers: [msisdn] })),
  );
}

function pickContact({ numbers: [msisdn] }: Contact): void {
  if (msisdn) pickedMsisdnResult.resolve(msisdn);
}

/** Offers national numbers only. */
export function ContactPickerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("contacts.title")} />}>
      <ContactList
        selectRows={selectRowPerMsisdn}
        onPress={pickContact}
        alternative={{ label: t("contacts.typeInstead"), onPress: goBack }}
      />
    </Screen>
  );
}
