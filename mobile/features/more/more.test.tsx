import { screen, waitFor } from "@testing-library/react-native";

import { storedAppearance } from "@/context/preferences";
import { createHome, getFutureTime } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { fillField, pressControl, renderApp } from "@/test/renderApp";

const PROFILE = { name: null, email: null, language: "en" };
const DEVICE = { platform: "android", lastSeen: "2020-03-05T04:12:00Z" };
const CURRENT_DEVICE = { ...DEVICE, id: "device-1", name: "Galaxy A15", isCurrent: true };
const OTHER_DEVICE = { ...DEVICE, id: "device-2", name: "Redmi 12", isCurrent: false };

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /profile", PROFILE);
});

it("shows the name after it is saved", async () => {
  fakeServer.respond("PATCH /profile", ({ body }) => ({ ...PROFILE, ...body }));
  await renderApp("/profile");
  await pressControl("Name, Not set");
  await fillField("First and last name", "Фарид Раҳимов ");

  await pressControl("Save");

  expect(await screen.findByRole("button", { name: "Name, Фарид Раҳимов" })).toBeOnTheScreen();
});

it("names the problem with an invalid email address and sends nothing", async () => {
  await renderApp("/profile/email");
  await fillField("Email address", "farid@");

  await pressControl("Get code");

  expect(await screen.findByText(/like name@example\.com/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /profile/email/otp")).toHaveLength(0);
});

it("shows the email address once its code is entered", async () => {
  fakeServer.respond("POST /profile/email/otp", { resendAt: getFutureTime(60) });
  fakeServer.respond("PUT /profile/email", ({ body }) => ({ ...PROFILE, email: body.email }));
  await renderApp("/profile");
  await pressControl(/^Email/);
  await fillField("Email address", " Farid@Example.com");
  await pressControl("Get code");

  await fillField("6-digit code", "123456");

  expect(await screen.findByRole("button", { name: "Email, farid@example.com" })).toBeOnTheScreen();
});

it.each([
  ["Sign out", "DELETE /devices/device-2"],
  ["Sign out all other devices", "POST /devices/sign-out-others"],
])("removes the other device after %s is confirmed", async (label, route) => {
  fakeServer.respond("GET /devices", { items: [CURRENT_DEVICE, OTHER_DEVICE] });
  fakeServer.respond(route, () => fakeServer.respond("GET /devices", { items: [CURRENT_DEVICE] }));
  await renderApp("/devices");
  await screen.findByText("Last seen 5 March 2020 at 09:12");
  await pressControl(label);

  await pressControl("Sign out now");

  await waitFor(() => expect(screen.queryByText("Redmi 12")).not.toBeOnTheScreen());
});

it("stores the chosen appearance", async () => {
  await renderApp("/more");
  await pressControl(/^Appearance/);

  await pressControl("Dark", "radio");

  expect(storedAppearance.get()).toBe("dark");
});
