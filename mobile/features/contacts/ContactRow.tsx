import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";

import { formatPhoneNumber } from "./numbers";

interface ContactRowProps {
  name: string;
  numbers: string[];
  isAppUser: boolean;
  onPress: () => void;
}

export function ContactRow({ name, numbers, isAppUser, onPress }: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const numbersText =
    numbers.length > 1
      ? t("contacts.numberCount", { count: numbers.length })
      : formatPhoneNumber(numbers[0] ?? "");
  const subtitle = numbersText === name ? undefined : numbersText;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={isAppUser && <Badge tone="green" label={t("contacts.appUserBadge")} />}
      label={[name, subtitle, isAppUser && t("contacts.usesNavo")].filter(Boolean).join(", ")}
      onPress={onPress}
    />
  );
}
