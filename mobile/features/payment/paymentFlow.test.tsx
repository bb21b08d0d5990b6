import { screen, waitFor } from "@testing-library/react-native";

import {
  createHistoryPage,
  createHome,
  createQuote,
  createTransaction,
  ELECTRICITY,
  getFutureTime,
} from "@/test/factories";
import { DROP_CONNECTION, fakeServer } from "@/test/fakeServer";
import {
  advanceTime,
  enableTimeControl,
  fillField,
  pressControl,
  relaunchApp,
  renderApp,
} from "@/test/renderApp";

import { storedSubmissions } from "./submissions";

const TRANSACTION_ROUTE = "GET /payments/transaction-1";

async function fillElectricityForm(amount = "40") {
  const services = await renderApp("/providers/electricity");
  await fillField("Account number", "1042 7788");
  await fillField("Amount", amount);
  return services;
}

async function payElectricity() {
  const services = await fillElectricityForm();
  await pressControl("Confirm");
  await pressControl(/^Pay 41\.00/);
  return services;
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /providers", [ELECTRICITY]);
  fakeServer.respond("POST /providers/electricity/lookup", {
    holderName: "F. Rahimov",
    amountDue: "40.00",
  });
  fakeServer.respond("POST /quotes", createQuote());
  fakeServer.respond("POST /payments", createTransaction());
  fakeServer.respond(TRANSACTION_ROUTE, createTransaction());
});

it("acceptance 4, utility payment: 40 with a fee of 1 leaves 59 of 100", async () => {
  fakeServer.respond("POST /payments", () => {
    fakeServer.respond("GET /home", createHome({ balance: "59.00" }));
    fakeServer.respond("GET /history", createHistoryPage([createTransaction()]));
    return createTransaction();
  });

  await payElectricity();

  expect(await screen.findByText("2701-0048-2913")).toBeOnTheScreen();
  await pressControl("Done");
  expect(await screen.findByRole("button", { name: "Wallet 59.00" })).toBeOnTheScreen();
  await pressControl("History", "tab");
  expect(await screen.findByRole("button", { name: /^Electricity, Utilities/ })).toBeOnTheScreen();
});

it("acceptance 5, insufficient funds: Confirm is disabled with the shortfall", async () => {
  fakeServer.respond("GET /home", createHome({ balance: "10.00" }));
  fakeServer.respond(
    "POST /quotes",
    createQuote({ amount: "20.00", total: "21.00", shortfall: "11.00" }),
  );

  await fillElectricityForm("20");

  expect(await screen.findByText(/Not enough money\. You need 11\.00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("disables Confirm as soon as the amount differs from the quote's", async () => {
  await fillElectricityForm();
  await screen.findByText(/Total 41\.00/);

  await fillField("Amount", "400");

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("warns about a recent equal payment", async () => {
  fakeServer.respond("POST /quotes", createQuote({ duplicatePaidAt: "2027-01-10T09:32:00Z" }));
  await fillElectricityForm();

  await pressControl("Confirm");

  expect(await screen.findByText("You already sent this amount here at 14:32.")).toBeOnTheScreen();
});

it("shows a refusal's message and leaves nothing pending", async () => {
  fakeServer.refuse("POST /payments", 422, "refused", "The provider is closed today.");

  await payElectricity();

  expect(await screen.findByText("The provider is closed today.")).toBeOnTheScreen();
  expect(storedSubmissions.get()).toEqual([]);
});

it("retries an unanswered payment with the same idempotency key", async () => {
  fakeServer.respond("POST /payments", () => DROP_CONNECTION);
  await payElectricity();
  await screen.findByText(/We didn't get an answer/);
  fakeServer.respond("POST /payments", createTransaction());

  await pressControl("Retry");

  await screen.findByText("Paid");
  const keys = fakeServer
    .listRequests("POST /payments")
    .map(({ headers }) => headers["idempotency-key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it.each([
  [createTransaction(), "Paid"],
  [null, "Your last payment wasn't sent. Nothing was charged."],
])("reports an unanswered payment after a relaunch (%#)", async (transaction, expectedText) => {
  fakeServer.respond("POST /payments", () => DROP_CONNECTION);
  fakeServer.respond("GET /health", {});
  fakeServer.respond("POST /quotes/quote-1/cancel", { transaction });
  await payElectricity();
  await screen.findByText(/We didn't get an answer/);

  await relaunchApp();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("shares the receipt as a PDF without the wallet's balance", async () => {
  const { documents } = await payElectricity();

  await pressControl("Share");

  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  const { html } = documents.sharePdf.mock.calls[0][0];
  expect(html).toContain("2701-0048-2913");
  expect(html).not.toContain("59.00");
});

describe("a pending payment", () => {
  async function openPendingReceipt(ageSeconds = 0) {
    const createdAt = getFutureTime(-ageSeconds);
    fakeServer.respond(TRANSACTION_ROUTE, createTransaction({ status: "pending", createdAt }));
    await renderApp("/receipt/transaction-1");
    await screen.findByText("Processing");
  }

  it("is polled after 10 seconds", async () => {
    enableTimeControl();
    await openPendingReceipt();
    fakeServer.respond(TRANSACTION_ROUTE, createTransaction());

    await advanceTime(10_000);

    expect(await screen.findByText("Paid")).toBeOnTheScreen();
  });

  it("turns into Check later after 2 minutes", async () => {
    enableTimeControl();
    await openPendingReceipt(100);

    await advanceTime(21_000);

    expect(await screen.findByText("Check later")).toBeOnTheScreen();
  });

  it("updates on a socket event", async () => {
    await openPendingReceipt();
    await waitFor(() => expect(fakeServer.sockets.sockets.sockets.size).toBe(1));
    fakeServer.respond(TRANSACTION_ROUTE, createTransaction());

    fakeServer.sockets.emit("transaction:updated", { id: "transaction-1", status: "success" });

    expect(await screen.findByText("Paid", {}, { timeout: 5000 })).toBeOnTheScreen();
  });
});
