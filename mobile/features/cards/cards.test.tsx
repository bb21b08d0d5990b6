import { screen } from "@testing-library/react-native";

import { createCard, createHome, getFutureTime } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { fillField, pressControl, renderApp } from "@/test/renderApp";

import { formatExpiryInput } from "./cardForm";

async function submitCardForm(number: string) {
  await fillField("Card number", number);
  await fillField("Expiry date", "0899");
  await fillField("Security code", "739");
  await fillField("Name on card", "Farid Rahimov");
  await pressControl("Continue");
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /cards", []);
  fakeServer.respond("POST /card-tokens", createCard());
  fakeServer.respond("POST /cards/card-1/otp", { resendAt: getFutureTime(60) });
  fakeServer.respond("POST /cards/card-1/confirm", createCard());
});

it.each([
  ["829", "08/29"],
  ["1229", "12/29"],
  ["1/29", "01/29"],
  ["8/2029", "08/29"],
])("formats the expiry %j as %j", (text, expected) => {
  expect(formatExpiryInput(text)).toBe(expected);
});

it("does not send a number that fails the Luhn check", async () => {
  await renderApp("/cards/new");

  await submitCardForm("4242424242424241");

  expect(await screen.findByText(/card number isn't valid/)).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /card-tokens")).toHaveLength(0);
});

it("selects a card entered for a payment without saving it", async () => {
  await renderApp("/top-up");
  await pressControl("Change");
  await pressControl("New card");

  await submitCardForm("4242424242424242");
  await fillField("6-digit code", "475939");

  expect(await screen.findByText("Visa •••• 4242")).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /cards/card-1/confirm")[0]?.body.shouldSave).toBe(false);
});

it("does not offer an expired card as a source", async () => {
  fakeServer.respond("GET /cards", [createCard({ isExpired: true })]);
  await renderApp("/top-up");

  await pressControl("Change");

  expect(await screen.findByRole("radio", { name: /^Visa.*Expired/ })).toBeDisabled();
});

it("removes a card after confirmation", async () => {
  fakeServer.respond("GET /cards", [createCard()]);
  fakeServer.respond("DELETE /cards/card-1", () => fakeServer.respond("GET /cards", []));
  await renderApp("/cards");

  await pressControl("Remove Visa •••• 4242");
  await pressControl("Remove");

  expect(await screen.findByText("No cards yet")).toBeOnTheScreen();
});
