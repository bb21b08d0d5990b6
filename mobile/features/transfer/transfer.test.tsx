import { screen } from "@testing-library/react-native";

import type { Quote } from "@/api/generated/endpoints.schemas";
import { camera } from "@/test/cameraMock";
import {
  createCard,
  createHome,
  createQuote,
  createTransaction,
  getFutureTime,
} from "@/test/factories";
import { DROP_CONNECTION, fakeServer } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import {
  advanceTime,
  enableTimeControl,
  fillField,
  pressControl,
  renderApp,
} from "@/test/renderApp";

jest.mock("expo-camera", () => jest.requireActual("@/test/cameraMock"));

const RECIPIENT_FIELD = "To card or phone number";
const PIN = "480215";
const TRANSFER_TERMS = { kind: "card_transfer", category: "transfers" } as const;

function createTransferQuote(overrides: Partial<Quote> = {}): Quote {
  return createQuote({
    ...TRANSFER_TERMS,
    destination: { type: "card", cardToken: "token-1" },
    requiresPin: true,
    expiresAt: getFutureTime(60),
    ...overrides,
  });
}

function createForeignQuote(id: string, rate: string, amount: string): Quote {
  const conversion = { country: "JP", countryName: "Japan", currency: "JPY", rate, amount };
  return createTransferQuote({ id, destination: { type: "card", conversion } });
}

async function openConfirmation() {
  await renderApp("/transfer?amount=40");
  await fillField(RECIPIENT_FIELD, "4242424242424242");
  await pressControl("Confirm");
}

async function sendWithPin() {
  await pressControl(/^Send 41\.00/);
  await fillField("Enter your PIN", PIN);
}

beforeEach(() => {
  camera.permissionStatus = "granted";
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /cards", []);
  fakeServer.respond("GET /pin", { isSet: true });
  fakeServer.respond("POST /card-tokens", createCard());
  fakeServer.respond("POST /recipients/lookup", { msisdn: "+992907654321", name: "Z. Rahimova" });
  fakeServer.respond("POST /quotes", () => createTransferQuote());
  fakeServer.respond("POST /transfers", createTransaction(TRANSFER_TERMS));
});

it("acceptance 7, number scanner: the first valid number fills the recipient", async () => {
  const services = createFakeServices();
  services.textRecognition.consumeFrame
    .mockResolvedValueOnce("Invoice 20270110123456")
    .mockResolvedValue("Tel: 90-765-43-21");
  await renderApp("/transfer?amount=40", services);

  await pressControl("Scan a number");

  expect(await screen.findByText("Z. Rahimova · Navo wallet")).toBeOnTheScreen();
  expect(screen.getByLabelText(RECIPIENT_FIELD)).toHaveDisplayValue("90 765 4321");
  expect(screen.getByLabelText("You send")).toHaveDisplayValue("40");
  expect(screen.queryByTestId("camera")).toBeNull();
});

it("offers Settings and typing when the camera is denied", async () => {
  camera.permissionStatus = "denied";

  await renderApp("/scan-number");

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Type it instead" })).toBeOnTheScreen();
});

it("offers a top-up for a number without a wallet", async () => {
  fakeServer.refuse("POST /recipients/lookup", 422, "recipient_not_found", "No wallet.");
  await renderApp("/transfer?msisdn=%2B992907654321");

  await pressControl("Top up this phone");

  expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("90 765 4321");
});

it("keeps the quote after a wrong PIN", async () => {
  fakeServer.refuse("POST /transfers", 422, "pin_invalid", "Wrong PIN. 4 attempts left.");
  await openConfirmation();

  await sendWithPin();

  expect(await screen.findByText("Wrong PIN. 4 attempts left.")).toBeOnTheScreen();
  expect(fakeServer.listRequests("POST /quotes")).toHaveLength(1);
});

it("retries an unanswered transfer with the same key and PIN", async () => {
  fakeServer.respond("POST /transfers", () => {
    fakeServer.respond("POST /transfers", createTransaction(TRANSFER_TERMS));
    return DROP_CONNECTION;
  });
  await openConfirmation();
  await sendWithPin();
  await screen.findByText(/Retrying is safe/);

  await pressControl("Retry");

  await screen.findByRole("heading", { name: "Sent" });
  const [first, second] = fakeServer.listRequests("POST /transfers");
  expect(second?.body).toEqual({ quoteId: "quote-1", pin: PIN });
  expect(second?.headers["idempotency-key"]).toBe(first?.headers["idempotency-key"]);
});

it("shows the new rate before an expired foreign quote can be sent", async () => {
  enableTimeControl();
  fakeServer.respond("POST /quotes", () => createForeignQuote("quote-1", "14.25", "570"));
  await openConfirmation();
  fakeServer.respond("POST /quotes", () => createForeignQuote("quote-2", "14.00", "560"));

  await advanceTime(61_000);
  await pressControl("Get the new price");

  expect(await screen.findAllByText(/^560\sJPY/)).not.toHaveLength(0);
  await sendWithPin();
  await screen.findByRole("heading", { name: "Sent" });
  expect(fakeServer.listRequests("POST /transfers")[0]?.body.quoteId).toBe("quote-2");
});

it("sends to a recent card by its token", async () => {
  const destination = { type: "card", cardToken: "token-9", cardName: "Visa •••• 9021" };
  fakeServer.respond("GET /recipients/recent", [{ id: "1", counterparty: "Card", destination }]);
  await renderApp("/transfer?amount=40");

  await pressControl("Visa •••• 9021", "radio");
  await pressControl("Confirm");

  expect(fakeServer.listRequests("POST /quotes")[0]?.body.destination).toEqual({
    type: "card",
    cardToken: "token-9",
  });
});
