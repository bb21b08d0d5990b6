import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Ban from "lucide-react-native/icons/ban";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import Wifi from "lucide-react-native/icons/wifi";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useListBlockedCallers } from "@/api/generated/endpoints";
import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Button } from "@/components/Button";
import { DividedList } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { formatPhoneNumber, isMsisdn } from "@/features/contacts/numbers";
import { useAppUsers } from "@/features/contacts/useContacts";
import { useIsOnline } from "@/hooks/useIsOnline";

import { useBlocking } from "./useBlocking";
import type { Dialer } from "./useDialer";

export interface Person {
  name: string;
  numbers: string[];
  isKnownAppUser?: boolean;
}

function BlockButton({ msisdn }: { msisdn: string }): ReactElement {
  const { t } = useTranslation();
  const isBlocked = useListBlockedCallers().data?.some((caller) => caller.msisdn === msisdn);
  const blocking = useBlocking();
  return (
    <>
      <ErrorNotice error={blocking.error} />
      <Button
        isCompact
        variant={isBlocked ? "secondary" : "danger"}
        icon={Ban}
        label={t(isBlocked ? "calls.unblock" : "calls.block")}
        isLoading={blocking.isPending}
        onPress={() => blocking.mutate({ msisdn, isBlocked: !isBlocked })}
      />
    </>
  );
}

interface ContactActionsProps {
  person: Person;
  dialer: Dialer;
  onClose: () => void;
}

/** The content of a contact's sheet: a choice of number, and what can be done with it. */
export function ContactActions({ person, dialer, onClose }: ContactActionsProps): ReactElement {
  const { t } = useTranslation();
  const appUsers = useAppUsers();
  const checkAppUser = (value: string): boolean => person.isKnownAppUser || appUsers.has(value);
  const [number, setNumber] = useState(
    person.numbers.find(checkAppUser) ?? person.numbers[0] ?? "",
  );
  const isAppUser = checkAppUser(number);
  const isNational = isMsisdn(number);
  const canPay = useIsOnline() && isNational;
  const hasChoice = person.numbers.length > 1;

  function placeCall(type: "cellular" | "internet"): void {
    onClose();
    dialer.placeCall(number, type, isAppUser);
  }

  function openForm(pathname: "/transfer" | "/top-up"): void {
    onClose();
    router.push({ pathname, params: { msisdn: number } });
  }

  return (
    <>
      <DividedList>
        {person.numbers.map((value) => (
          <ListRow
            key={value}
            title={formatPhoneNumber(value)}
            subtitle={checkAppUser(value) ? t("contacts.usesNavo") : undefined}
            isSelected={hasChoice ? value === number : undefined}
            onPress={hasChoice ? () => setNumber(value) : undefined}
          />
        ))}
      </DividedList>
      <ActionRow>
        <ActionTile
          icon={Phone}
          tone="green"
          label={t("calls.call")}
          onPress={() => placeCall("cellular")}
        />
        <ActionTile
          icon={Wifi}
          tone="blue"
          label={t("calls.internetCall")}
          isDisabled={!isAppUser}
          onPress={() => placeCall("internet")}
        />
        <ActionTile
          icon={ArrowRightLeft}
          tone="violet"
          label={t("contacts.sendMoney")}
          isDisabled={!canPay}
          onPress={() => openForm("/transfer")}
        />
        <ActionTile
          icon={Plus}
          tone="amber"
          label={t("contacts.topUp")}
          isDisabled={!canPay}
          onPress={() => openForm("/top-up")}
        />
      </ActionRow>
      {isAppUser ? (
        <BlockButton msisdn={number} />
      ) : (
        <Text variant="caption" color="muted" align="center">
          {t(isNational ? "contacts.notAppUser" : "contacts.notNational")}
        </Text>
      )}
    </>
  );
}
