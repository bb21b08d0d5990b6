import {
  addContactsChangeListener,
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";

/** "limited" is iOS's access to chosen contacts. "undetermined" means the app can still ask. */
export type ContactsPermission = "undetermined" | "granted" | "limited" | "denied";

export interface DeviceContact {
  id: string;
  name: string;
  /** As the user saved them. */
  numbers: string[];
}

export interface ContactsService {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  listContacts(): Promise<DeviceContact[]>;
  /** Returns a function that removes the listener. */
  addChangeListener(listener: () => void): () => void;
}

// Android reports every row that an account sync writes, and each report rereads all contacts.
const CHANGE_DEBOUNCE_MS = 1000;

function convertPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.granted) return response.accessPrivileges === "limited" ? "limited" : "granted";
  return response.status === "denied" && !response.canAskAgain ? "denied" : "undetermined";
}

export const deviceContactsService: ContactsService = {
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  requestPermission: async () => convertPermission(await requestPermissionsAsync()),

  async listContacts() {
    const fields = [ContactField.FULL_NAME, ContactField.PHONES] as const;
    const contacts = await Contact.getAllDetails(fields);
    return contacts.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? "",
      numbers: phones.flatMap((phone) => phone.number ?? []),
    }));
  },

  addChangeListener(listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscription = addContactsChangeListener(() => {
      clearTimeout(timer);
      timer = setTimeout(listener, CHANGE_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
