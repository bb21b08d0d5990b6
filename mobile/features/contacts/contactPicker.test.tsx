import { screen, waitFor } from "@testing-library/react-native";

import { createHome } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import { pressControl, renderApp } from "@/test/renderApp";

it("picks one of a contact's national numbers", async () => {
  fakeServer.respond("GET /home", createHome());
  const services = createFakeServices();
  const numbers = ["887001122", "90 765 4321", "+79161234567"];
  services.contacts.listContacts.mockResolvedValue([{ id: "1", name: "Dad", numbers }]);
  await renderApp("/top-up", services);

  await pressControl("Choose a contact");
  await pressControl("Continue");
  expect(await screen.findAllByText("Dad")).toHaveLength(2);
  await pressControl("Dad, +992 90 765 4321");

  await waitFor(() =>
    expect(screen.getByLabelText("Phone number")).toHaveDisplayValue("90 765 4321"),
  );
});
