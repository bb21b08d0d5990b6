import { addContactsChangeListener, Contact, getPermissionsAsync } from "expo-contacts";

import { deviceContactsService } from "./contacts";

jest.mock("expo-contacts", () => ({
  addContactsChangeListener: jest.fn(),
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

describe("addChangeListener", () => {
  const subscription = { remove: jest.fn() };
  const emitChange = (): void => jest.mocked(addContactsChangeListener).mock.lastCall?.[0]();

  beforeEach(() => {
    jest.useFakeTimers();
    jest.mocked(addContactsChangeListener).mockReturnValue(subscription);
  });

  it("reports a burst of changes once", () => {
    const listener = jest.fn();
    deviceContactsService.addChangeListener(listener);

    emitChange();
    emitChange();
    jest.runAllTimers();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("reports nothing after the listener is removed", () => {
    const listener = jest.fn();
    const removeListener = deviceContactsService.addChangeListener(listener);

    emitChange();
    removeListener();
    jest.runAllTimers();

    expect(listener).not.toHaveBeenCalled();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
