import { createHash } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { digestStringAsync } from "expo-crypto";
import { openSettings } from "expo-linking";

import type { ContactsPermission, DeviceContact } from "@/services/contacts";
import { createHome } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import { fillField, pressControl, renderApp } from "@/test/renderApp";

import { refreshContacts } from "./useContacts";
import { syncContacts } from "./sync";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));

const CONTACTS: DeviceContact[] = [
  { id: "1", name: "Zarina", numbers: ["(+992) 90-765-43-21", "907654321"] },
  { id: "2", name: "Ҷамшед Қодиров", numbers: ["985112233", "+7 916 123-45-67"] },
  { id: "3", name: "", numbers: ["551002000"] },
  { id: "4", name: "No number", numbers: [] },
];

const hashNumber = (number: string) => createHash("sha256").update(number).digest("hex");
const listBatches = () => fakeServer.listRequests("POST /contacts/match").map(({ body }) => body);

function setAppUsers(...msisdns: string[]) {
  fakeServer.respond("POST /contacts/match", { hashes: msisdns.map(hashNumber) });
}

function renderContacts(permission: ContactsPermission, contacts = CONTACTS) {
  const services = createFakeServices();
  services.contacts.getPermission.mockResolvedValue(permission);
  services.contacts.listContacts.mockResolvedValue(contacts);
  return renderApp("/calls?section=contacts", services);
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  setAppUsers("+992907654321");
});

it("acceptance 11, contacts denied: an explanation and a Settings link are shown", async () => {
  await renderContacts("denied");

  expect(await screen.findByText("Contacts are turned off")).toBeVisible();
  await pressControl("Open Settings");

  expect(openSettings).toHaveBeenCalled();
});

it("asks for the permission only after the explanation", async () => {
  const { contacts } = await renderContacts("undetermined");
  await screen.findByText(/names stay on your phone/);
  expect(contacts.requestPermission).not.toHaveBeenCalled();

  await pressControl("Continue");

  expect(await screen.findByText("Zarina")).toBeVisible();
});

it("shows the shared contacts under limited access", async () => {
  await renderContacts("limited");

  expect(await screen.findByText("+992 55 100 2000")).toBeVisible();
  expect(screen.getByText(/only the contacts you shared/)).toBeVisible();
});

it("uploads only the hashes of national numbers", async () => {
  await renderContacts("granted");

  await screen.findByRole("button", { name: /^Zarina.*Uses Navo/ });

  const hashes = ["+992907654321", "+992985112233", "+992551002000"].map(hashNumber);
  expect(listBatches()).toEqual([{ hashes }]);
});

it("hashes only a new number on a later sync, and notices a contact who joined", async () => {
  const { contacts } = await renderContacts("granted");
  await screen.findByText("Uses Navo");
  jest.mocked(digestStringAsync).mockClear();
  contacts.listContacts.mockResolvedValue([
    ...CONTACTS,
    { id: "5", name: "Dad", numbers: ["887001122"] },
  ]);
  setAppUsers("+992985112233");

  await act(refreshContacts);

  await screen.findByRole("button", { name: /^Ҷамшед.*Uses Navo/ });
  expect(jest.mocked(digestStringAsync).mock.calls.map(([, text]) => text)).toEqual([
    "+992887001122",
  ]);
});

it("finds a Tajik name typed with Russian letters", async () => {
  await renderContacts("granted");

  await fillField("Search by name or number", "кодиров чам");

  await waitFor(() => expect(screen.queryByText("Zarina")).toBeNull());
  expect(screen.getByText("Ҷамшед Қодиров")).toBeVisible();
});

it("keeps the list and offers Retry when the sync fails", async () => {
  fakeServer.refuse("POST /contacts/match", 500, "internal", "Something went wrong.");
  await renderContacts("granted");
  await screen.findByText(/Couldn't check who uses Navo/);
  setAppUsers("+992907654321");

  await pressControl("Retry");

  expect(await screen.findByText("Uses Navo")).toBeVisible();
});

it("keeps the stored hashes of the largest address book under 2 MB", async () => {
  await renderContacts("denied");
  await screen.findByText("Contacts are turned off");

  await syncContacts(Array.from({ length: 25_000 }, (_, index) => `+992${930_000_000 + index}`));

  const json = await AsyncStorage.getItem("navo:account:account-1:contactHashes");
  expect(json?.length).toBeLessThan(2_000_000);
  expect(listBatches().map(({ hashes }) => hashes.length)).toEqual(Array(40).fill(500));
});
