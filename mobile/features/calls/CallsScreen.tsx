import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/Avatar";
import { HeaderSurface } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Sheet } from "@/components/Sheet";
import { ContactList } from "@/features/contacts/ContactList";
import {
  useContactsChangeListener,
  useContactsSync,
  useNameLookup,
} from "@/features/contacts/useContacts";
import { useSheet } from "@/hooks/useSheet";

import { ContactActions, type Person } from "./ContactActions";
import { KeypadSection } from "./KeypadSection";
import { ObstacleSheet } from "./ObstacleSheet";
import { RecentsSection } from "./RecentsSection";
import { useDialer } from "./useDialer";
import { useMissedCallCount } from "./useMissedCallCount";

const SECTIONS = ["keypad", "contacts", "recents"] as const;

function openSection(section: (typeof SECTIONS)[number]): void {
  router.setParams({ section });
}

export function CallsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((value) => value === params.section) ?? "keypad";
  const missedCount = useMissedCallCount();
  const dialer = useDialer();
  const getName = useNameLookup();
  const [person, setPerson] = useState<Person | null>(null);
  const personSheet = useSheet();
  useContactsSync();
  useContactsChangeListener();

  function showPerson(selectedPerson: Person): void {
    setPerson(selectedPerson);
    personSheet.open();
  }

  const openKeypad = (): void => openSection("keypad");
  const options = SECTIONS.map((value) => ({
    value,
    label: t(`calls.sections.${value}`),
    badgeCount: value === "recents" ? missedCount : 0,
  }));
  const header = (
    <HeaderSurface>
      <SegmentedControl isOnHeader options={options} value={section} onChange={openSection} />
    </HeaderSurface>
  );
  return (
    <Screen header={header}>
      {section === "keypad" && <KeypadSection dialer={dialer} />}
      {section === "contacts" && (
        <ContactList
          onPress={showPerson}
          alternative={{ label: t("calls.dialInstead"), onPress: openKeypad }}
        />
      )}
      {section === "recents" && (
        <RecentsSection
          dialer={dialer}
          emptyAction={{ label: t("calls.dialNumber"), onPress: openKeypad }}
          onOpenDetails={({ number, type }) =>
            showPerson({
              name: getName(number),
              numbers: [number],
              isKnownAppUser: type === "internet",
            })
          }
        />
      )}
      {person && (
        <Sheet
          {...personSheet.controls}
          title={person.name}
          titleAccessory={<Avatar name={person.name} size={48} />}
        >
          <ContactActions
            key={person.numbers.join()}
            person={person}
            dialer={dialer}
            onClose={personSheet.controls.onClose}
          />
        </Sheet>
      )}
      <ObstacleSheet dialer={dialer} />
    </Screen>
  );
}
