import { screen } from "@testing-library/react-native";

import { createHome, createQuote, createTransaction } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { pressControl, renderApp } from "@/test/renderApp";

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /history/cashback", {
    items: [createTransaction({ cashback: "0.40" })],
    nextCursor: null,
  });
});

it("links an accrual to its payment", async () => {
  await renderApp("/cashback");

  await pressControl("Electricity, +0.40");

  expect(await screen.findByText("2701-0048-2913")).toBeOnTheScreen();
});

it("quotes the whole balance for a transfer to the wallet", async () => {
  fakeServer.respond("POST /quotes", createQuote({ direction: "in", total: "18.75" }));
  await renderApp("/cashback");

  await pressControl("Transfer to wallet");

  await screen.findByRole("button", { name: /^Move 18\.75/ });
  expect(fakeServer.listRequests("POST /quotes")[0]?.body).toEqual({
    source: { type: "cashback" },
    destination: { type: "wallet" },
    amount: "18.75",
  });
});
