import { screen, waitFor } from "@testing-library/react-native";

import { createHome, getFutureTime } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { fillField, renderApp } from "@/test/renderApp";

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /pin", { isSet: true });
});

it("starts again when the repeated PIN differs", async () => {
  fakeServer.respond("GET /pin", { isSet: false });
  await renderApp("/pin");

  await fillField("Create a PIN", "480215");
  await fillField("Repeat the PIN", "480216");

  expect(await screen.findByText(/didn't match/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /pin")).toHaveLength(0);
});

it("changes the PIN after checking the current one", async () => {
  fakeServer.respond("POST /pin/verify", {});
  fakeServer.respond("PUT /pin", {});
  await renderApp("/pin");

  await fillField("Enter your PIN", "480215");
  await fillField("Choose a new PIN", "915274");
  await fillField("Repeat the PIN", "915274");

  await waitFor(() =>
    expect(fakeServer.listRequests("PUT /pin")[0]?.body).toEqual({
      currentPin: "480215",
      newPin: "915274",
    }),
  );
});

it("disables the input while the PIN is locked", async () => {
  const details = { lockedUntil: getFutureTime(900) };
  fakeServer.refuse("POST /pin/verify", 429, "pin_locked", "Locked.", details);
  await renderApp("/pin");

  await fillField("Enter your PIN", "000001");

  expect(await screen.findByText(/Try again in 15 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Enter your PIN")).toBeDisabled();
});
