import { Contact, getPermissionsAsync } from "expo-contacts";

import { deviceContactsService } from "./contacts";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: "fullName", PHONES: "phones" },
  getPermissionsAsync: jest.fn(),
}));

it.each([
  [{ granted: true, accessPrivileges: "all" }, "granted"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
  [{ status: "undetermined", canAskAgain: true }, "undetermined"],
  [{ status: "denied", canAskAgain: false }, "denied"],
])("reads %j as %s", async (response, expected) => {
  jest.mocked<() => Promise<object>>(getPermissionsAsync).mockResolvedValue(response);

  expect(await deviceContactsService.getPermission()).toBe(expected);
});

it("lists a contact that has no name and an empty number", async () => {
  const phones = [{ id: "a", number: "901234567" }, { id: "b" }];
  jest
    .mocked<(fields: []) => Promise<object[]>>(Contact.getAllDetails)
    .mockResolvedValue([{ id: "1", fullName: null, phones }]);

  expect(await deviceContactsService.listContacts()).toEqual([
    { id: "1", name: "", numbers: ["901234567"] },
  ]);
});
