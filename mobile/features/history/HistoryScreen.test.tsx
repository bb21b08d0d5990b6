import { screen, waitFor } from "@testing-library/react-native";

import {
  createCard,
  createHistoryPage,
  createHome,
  createTransaction,
  ELECTRICITY,
} from "@/test/factories";
import { DROP_CONNECTION, fakeServer } from "@/test/fakeServer";
import {
  advanceTime,
  enableTimeControl,
  fillField,
  pressControl,
  renderApp,
  setNetworkConnected,
} from "@/test/renderApp";

import { addMonths, getCurrentMonth } from "./months";

const TRANSACTIONS = [
  createTransaction(),
  createTransaction({
    id: "transaction-2",
    category: "internet",
    counterparty: "Home internet",
    total: "150.00",
  }),
];
const TOTALS = createHistoryPage(TRANSACTIONS).totals;

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /history", ({ query }) => {
    if (query.month && query.month !== getCurrentMonth()) return createHistoryPage([]);
    const items = TRANSACTIONS.filter(
      ({ category, counterparty }) =>
        (query.category ?? category) === category && counterparty.includes(query.search ?? ""),
    );
    return {
      ...createHistoryPage(items),
      totals: TOTALS,
      previousTotals: [{ category: "internet", total: "100.00" }],
    };
  });
});

it("acceptance 6, repeat payment: Repeat opens the provider form prefilled", async () => {
  fakeServer.respond("GET /providers", [ELECTRICITY]);
  fakeServer.respond("GET /payments/transaction-1", createTransaction());
  await renderApp("/history");
  await pressControl(/^Electricity, Utilities/);

  await pressControl("Repeat");

  expect(await screen.findByLabelText("Account number")).toHaveDisplayValue("10427788");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("40");
});

it.each([
  ["the card while it is saved", [createCard()], { type: "card", cardToken: createCard().token }],
  ["the wallet once the card is removed", [], { type: "wallet" }],
])("repeats a card payment from %s", async (_description, cards, expectedSource) => {
  const source = { type: "card", cardToken: createCard().token } as const;
  fakeServer.respond("GET /providers", [ELECTRICITY]);
  fakeServer.respond("GET /cards", cards);
  fakeServer.respond("POST /providers/electricity/lookup", { holderName: null, amountDue: null });
  fakeServer.respond("GET /payments/transaction-1", createTransaction({ source }));
  await renderApp("/transactions/transaction-1");

  await pressControl("Repeat");

  await waitFor(() =>
    expect(fakeServer.listRequests("POST /quotes").at(-1)?.body.source).toEqual(expectedSource),
  );
});

it("polls while a row is pending", async () => {
  enableTimeControl();
  const pending = createTransaction({ status: "pending", createdAt: new Date().toISOString() });
  fakeServer.respond("GET /history", createHistoryPage([pending]));
  await renderApp("/history");
  await screen.findByText("Processing");
  fakeServer.respond("GET /history", createHistoryPage([createTransaction({ status: "failed" })]));

  await advanceTime(10_000);

  expect(await screen.findByText("Failed")).toBeOnTheScreen();
});

it("acceptance 8, chart filter: the list and the chart show only the chosen category", async () => {
  await renderApp("/history");
  await screen.findByText("Electricity");

  await pressControl("Internet", "radio");

  expect(await screen.findByText("Home internet")).toBeOnTheScreen();
  expect(screen.queryByText("Electricity")).toBeNull();
  expect(screen.getByLabelText(/^Spent 150\.00.TJS\. Internet 150\.00.TJS$/)).toBeOnTheScreen();
});

it("compares spending with last month", async () => {
  await renderApp("/history");

  expect(await screen.findByText("91% more than by this day last month")).toBeOnTheScreen();
});

it("shows an empty month", async () => {
  await renderApp("/history");

  await pressControl("Previous month");

  expect(await screen.findByText("No spending this month")).toBeOnTheScreen();
  expect(fakeServer.listRequests("GET /history").at(-1)?.query.month).toBe(
    addMonths(getCurrentMonth(), -1),
  );
});

it("shows an opened month offline, with its age", async () => {
  await renderApp("/history");
  await screen.findByText("Electricity");
  await pressControl("Previous month");
  fakeServer.respond("GET /history", () => DROP_CONNECTION);
  setNetworkConnected(false);

  await pressControl("Next month");

  expect(await screen.findByText("Electricity")).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated today/)).toBeOnTheScreen();
});

it("searches every month", async () => {
  await renderApp("/history-search");

  await fillField("Name, account number or amount", " Home ");

  expect(await screen.findByText("Home internet")).toBeOnTheScreen();
  expect(fakeServer.listRequests("GET /history").at(-1)?.query).toEqual({ search: "Home" });
});

it("shares the month's statement", async () => {
  fakeServer.respond("GET /history/statement", { items: TRANSACTIONS, totals: TOTALS });
  const { documents } = await renderApp("/history");

  await pressControl("Download statement");

  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  expect(documents.sharePdf.mock.calls[0][0].html).toMatch(
    /\+992 90 123 4567[^]*191\.00[^]*Electricity[^]*Home internet/,
  );
});
