/** localStorage's `dev:contacts` (JSON) replaces the samples; `dev:contactsPermission` is kept. */
import type { ContactsPermission, ContactsService, DeviceContact } from "@/services/contacts";

const PERMISSION_KEY = "dev:contactsPermission";
const PERMISSIONS: ContactsPermission[] = ["granted", "limited", "denied"];

const SAMPLE_CONTACTS: DeviceContact[] = Object.entries({
  "Madina Karimova": ["+992 91 800 44 55"],
  "Farid Rahimov": ["90 123 4567"],
  Zarina: ["(+992) 90-765-43-21"],
  Dad: ["887001122", "+992 37 221 05 05"],
  "Alisher Nazarov": ["93 555 1020"],
  "Aziz (Moscow)": ["+7 916 123-45-67"],
  "Dilnoza Saidova, dentist on Rudaki Avenue": ["+992 92 777 0101"],
  "Ҷамшед Қодиров": ["985 11 22 33"],
  Ғафур: ["900 45 67 89"],
  "Мария Ивановна": ["+992 93 410 2030"],
  Taxi: ["3333"],
  "": ["+992 55 100 2000"],
}).map(([name, numbers], index) => ({ id: String(index), name, numbers }));

async function getPermission(): Promise<ContactsPermission> {
  const storedPermission = localStorage.getItem(PERMISSION_KEY);
  return PERMISSIONS.find((permission) => permission === storedPermission) ?? "undetermined";
}

export const fakeContactsService: ContactsService = {
  getPermission,
  requestPermission() {
    const isAllowed = confirm("Allow Navo to access your contacts?");
    localStorage.setItem(PERMISSION_KEY, isAllowed ? "granted" : "denied");
    return getPermission();
  },
  listContacts: async () =>
    JSON.parse(localStorage.getItem("dev:contacts") ?? "null") ?? SAMPLE_CONTACTS,
  addChangeListener: () => () => undefined,
};
