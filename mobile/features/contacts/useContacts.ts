import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { ApiError } from "@/api/errors";
import { queryClient } from "@/api/queryClient";
import { useServices } from "@/context/environment";
import { useStoredValue } from "@/hooks/useStoredValue";
import type { ContactsPermission } from "@/services/contacts";
import { i18n } from "@/utils/i18n";

import { type AddressBook, buildAddressBook } from "./contacts";
import { formatPhoneNumber } from "./numbers";
import { FULL_SYNC_INTERVAL_MS, requireFullSync, storedAppUsers, syncContacts } from "./sync";

export const PERMISSION_QUERY_KEY = ["contactsPermission"];
const ADDRESS_BOOK_QUERY_KEY = ["addressBook"];
// Names stay in memory: a transient query is never written to storage.
const meta = { isTransient: true };

export function isAccessGranted(permission: ContactsPermission | undefined): boolean {
  return permission === "granted" || permission === "limited";
}

/** Read again whenever the app returns to the foreground, as it does from Settings. */
export function useContactsPermission(): UseQueryResult<ContactsPermission> {
  const { contacts } = useServices();
  const queryFn = (): Promise<ContactsPermission> => contacts.getPermission();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn, meta, staleTime: 0 });
}

/** It has no data without the permission, and never asks for it. */
export function useAddressBook(): UseQueryResult<AddressBook> {
  const { contacts } = useServices();
  const permission = useContactsPermission().data;
  return useQuery({
    queryKey: [...ADDRESS_BOOK_QUERY_KEY, permission],
    queryFn: () =>
      contacts.listContacts().then(buildAddressBook, () => {
        throw new ApiError("contacts_unreadable", i18n.t("contacts.readError"));
      }),
    enabled: isAccessGranted(permission),
    meta,
    staleTime: 10 * 60 * 1000,
    structuralSharing: false,
  });
}

function reloadAddressBook(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ADDRESS_BOOK_QUERY_KEY });
}

export async function refreshContacts(): Promise<void> {
  await requireFullSync();
  await reloadAddressBook();
}

/** Reloads the address book when another app changes it. */
export function useContactsChangeListener(): void {
  const { contacts } = useServices();
  const hasAccess = isAccessGranted(useContactsPermission().data);
  useEffect(
    () => (hasAccess ? contacts.addChangeListener(() => void reloadAddressBook()) : undefined),
    [contacts, hasAccess],
  );
}

/** Syncs after each read of the address book. `useAppUsers` holds the result. */
export function useContactsSync(): UseQueryResult<null> {
  const { data: addressBook, dataUpdatedAt } = useAddressBook();
  return useQuery({
    queryKey: ["contactsSync", dataUpdatedAt],
    queryFn: () => syncContacts([...(addressBook?.contactsByNumber.keys() ?? [])]).then(() => null),
    enabled: addressBook !== undefined,
    meta,
    staleTime: FULL_SYNC_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useAppUsers(): Set<string> {
  const { msisdns } = useStoredValue(storedAppUsers);
  return useMemo(() => new Set(msisdns), [msisdns]);
}

/** Returns a function that gives a number's contact name, or else the formatted number. */
export function useNameLookup(): (number: string) => string {
  const addressBook = useAddressBook().data;
  return (number) => addressBook?.contactsByNumber.get(number)?.name ?? formatPhoneNumber(number);
}
