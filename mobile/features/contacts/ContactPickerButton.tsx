import ContactIcon from "lucide-react-native/icons/contact";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";

import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { useSheet } from "@/hooks/useSheet";

import { ContactList } from "./ContactList";
import type { Contact } from "./contacts";
import { isMsisdn } from "./numbers";

function selectRowPerMsisdn(contacts: Contact[]): Contact[] {
  return contacts.flatMap((contact) =>
    contact.numbers
      .filter(isMsisdn)
      .map((msisdn) => ({ ...contact, id: `${contact.id}:${msisdn}`, numbers: [msisdn] })),
  );
}

/** For a phone field's `trailing` slot. It offers national numbers only. */
export function ContactPickerButton(props: { onPick: (msisdn: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { open, controls } = useSheet();
  const { isOpen, onClose } = controls;

  function pickContact({ numbers: [msisdn] }: Contact): void {
    onClose();
    if (msisdn) props.onPick(msisdn);
  }

  const closeButton = <IconButton icon={X} label={t("common.close")} onPress={onClose} />;
  return (
    <>
      <IconButton icon={ContactIcon} color="blue" label={t("contacts.choose")} onPress={open} />
      <Modal
        visible={isOpen}
        onRequestClose={onClose}
        animationType="fade"
        aria-label={t("contacts.choose")}
        statusBarTranslucent
        navigationBarTranslucent
      >
        <Screen header={<Header isRoot title={t("contacts.title")} actions={closeButton} />}>
          <ContactList
            selectRows={selectRowPerMsisdn}
            onPress={pickContact}
            alternative={{ label: t("contacts.typeInstead"), onPress: onClose }}
          />
        </Screen>
      </Modal>
    </>
  );
}
