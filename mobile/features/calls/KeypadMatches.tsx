import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { RADII } from "@/constants/theme";
import { ContactRow } from "@/features/contacts/ContactRow";
import { useAddressBook, useAppUsers } from "@/features/contacts/useContacts";

import { convertToKeys, findMatches } from "./dialInput";

interface MatchRowProps {
  name: string;
  number: string;
  isAppUser: boolean;
  onChoose: (keys: string) => void;
}

const MatchRow = memo(function MatchRow({ name, number, isAppUser, onChoose }: MatchRowProps) {
  return (
    <ContactRow
      name={name}
      numbers={[number]}
      isAppUser={isAppUser}
      onPress={() => onChoose(convertToKeys(number))}
    />
  );
});

interface KeypadMatchesProps {
  keys: string;
  onChoose: (keys: string) => void;
}

/** The contacts whose name or number fits `keys`. */
export const KeypadMatches = memo(function KeypadMatches({ keys, onChoose }: KeypadMatchesProps) {
  const contacts = useAddressBook().data?.contacts;
  const appUsers = useAppUsers();
  const matches = findMatches(contacts ?? [], keys);
  return (
    <ScrollView nestedScrollEnabled style={styles.matches}>
      {matches.length > 0 && (
        <ListCard>
          {matches.map(({ contact, number }) => (
            <MatchRow
              key={contact.id + number}
              name={contact.name}
              number={number}
              isAppUser={appUsers.has(number)}
              onChoose={onChoose}
            />
          ))}
        </ListCard>
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  matches: { flexGrow: 1, height: 66, borderRadius: RADII.card },
});
