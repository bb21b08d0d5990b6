import type { ContactsPermission, DeviceContact } from "@/services/contacts";

export function createFakeContactsService() {
  return {
    getPermission: jest.fn(async (): Promise<ContactsPermission> => "undetermined"),
    requestPermission: jest.fn(async (): Promise<ContactsPermission> => "granted"),
    listContacts: jest.fn(async (): Promise<DeviceContact[]> => []),
    addChangeListener: jest.fn((_listener: () => void) => () => undefined),
  };
}
