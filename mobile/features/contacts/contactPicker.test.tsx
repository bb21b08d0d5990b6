import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { queryClient } from "@/api/queryClient";
import { EnvironmentProvider } from "@/context/environment";
import { createFakeServices } from "@/test/fakeServices";
import { pressControl } from "@/test/renderApp";

import { ContactPickerButton } from "./ContactPickerButton";

jest.mock("./sync", () => ({ ...jest.requireActual("./sync"), syncContacts: async () => null }));

it("picks one of a contact's national numbers", async () => {
  const services = createFakeServices();
  const numbers = ["887001122", "90 765 4321", "+79161234567"];
  services.contacts.listContacts.mockResolvedValue([{ id: "1", name: "Dad", numbers }]);
  const onPick = jest.fn();
  render(
    <EnvironmentProvider
      services={services}
      settings={{ apiUrl: "", termsUrl: "", privacyUrl: "" }}
    >
      <QueryClientProvider client={queryClient}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <ContactPickerButton onPick={onPick} />
        </SafeAreaInsetsContext>
      </QueryClientProvider>
    </EnvironmentProvider>,
  );

  await pressControl("Choose a contact");
  await pressControl("Continue");
  expect(await screen.findAllByText("Dad")).toHaveLength(2);
  await pressControl("Dad, +992 90 765 4321");

  expect(onPick).toHaveBeenCalledWith("+992907654321");
});
