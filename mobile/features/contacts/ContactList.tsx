import { openSettings } from "expo-linking";
import Contact from "lucide-react-native/icons/contact";
import Info from "lucide-react-native/icons/info";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactElement, useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList } from "@/components/GroupedList";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { StateView } from "@/components/StateView";
import { type Action, TextLink } from "@/components/TextLink";
import { useStableArray } from "@/hooks/useStableArray";

import { ContactRow } from "./ContactRow";
import { type Contact as ContactItem, searchContacts } from "./contacts";
import { ContactsPermissionView } from "./ContactsPermissionView";
import {
  refreshContacts,
  useAddressBook,
  useAppUsers,
  useContactsPermission,
  useContactsSync,
} from "./useContacts";

interface ContactListProps {
  /** Chooses the rows from the address book. Must keep its identity. */
  selectRows?: (contacts: ContactItem[]) => ContactItem[];
  onPress: (contact: ContactItem) => void;
  /** What the user can do without contacts. */
  alternative: Action;
}

const getSection = (contact: ContactItem): string => contact.section;

interface ContactListRowProps {
  contact: ContactItem;
  isAppUser: boolean;
  onPress: (contact: ContactItem) => void;
}

/** Memoized, because most keystrokes that change the matches leave some rows as they were. */
const ContactListRow = memo(function ContactListRow(props: ContactListRowProps): ReactElement {
  const { contact, isAppUser, onPress } = props;
  return (
    <ContactRow
      name={contact.name}
      numbers={contact.numbers}
      isAppUser={isAppUser}
      onPress={() => onPress(contact)}
    />
  );
});

/** The searchable contacts, with the permission, loading, empty and error states. */
export function ContactList({ selectRows, onPress, alternative }: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const permission = useContactsPermission().data;
  const addressBook = useAddressBook();
  const sync = useContactsSync();
  const appUsers = useAppUsers();
  const [searchText, setSearchText] = useState("");
  const deferredText = useDeferredValue(searchText);
  const rows = useMemo(() => {
    const contacts = addressBook.data?.contacts ?? [];
    return selectRows?.(contacts) ?? contacts;
  }, [addressBook.data, selectRows]);
  const matches = useStableArray(
    useMemo(() => searchContacts(rows, deferredText), [rows, deferredText]),
  );
  const renderContact = useCallback(
    (contact: ContactItem) => (
      <ContactListRow
        contact={contact}
        isAppUser={contact.numbers.some((number) => appUsers.has(number))}
        onPress={onPress}
      />
    ),
    [appUsers, onPress],
  );

  if (permission === "undetermined" || permission === "denied") {
    return (
      <ScrollScreen>
        <ContactsPermissionView isDenied={permission === "denied"} alternative={alternative} />
      </ScrollScreen>
    );
  }

  const header = (
    <>
      {rows.length > 0 && (
        <SearchField label={t("contacts.search")} value={searchText} onChangeText={setSearchText} />
      )}
      {permission === "limited" && (
        <Notice
          tone="blue"
          icon={Info}
          message={t("contacts.limited")}
          trailing={<TextLink label={t("common.change")} onPress={() => void openSettings()} />}
        />
      )}
      {sync.isError && (
        <Notice
          tone="amber"
          message={t("contacts.syncError", { cause: sync.error.message })}
          trailing={<TextLink label={t("common.retry")} onPress={() => void sync.refetch()} />}
        />
      )}
    </>
  );
  const emptyState =
    rows.length > 0 ? (
      <StateView
        icon={SearchX}
        title={t("contacts.noMatchTitle")}
        message={t("contacts.noMatchMessage")}
      />
    ) : (
      <StateView
        icon={Contact}
        title={t("contacts.emptyTitle")}
        message={t("contacts.emptyMessage")}
        action={alternative}
      />
    );
  return (
    <GroupedList
      items={matches}
      getGroupTitle={getSection}
      renderItem={renderContact}
      header={header}
      empty={<QueryView query={addressBook}>{() => emptyState}</QueryView>}
      onRefresh={refreshContacts}
    />
  );
}
