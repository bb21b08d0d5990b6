import ContactIcon from "lucide-react-native/icons/contact";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/IconButton";

import { pickedMsisdnResult } from "./ContactPickerScreen";

/** For a phone field's `trailing` slot. */
export function ContactPickerButton(props: { onPick: (msisdn: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ContactIcon}
      color="blue"
      label={t("contacts.choose")}
      onPress={() => pickedMsisdnResult.request(props.onPick)}
    />
  );
}
