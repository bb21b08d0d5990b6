import { screen, waitFor } from "@testing-library/react-native";

import { createHome, createQuote, createTransaction, ELECTRICITY } from "@/test/factories";
import { DROP_CONNECTION, fakeServer } from "@/test/fakeServer";
import { fillField, pressControl, renderApp } from "@/test/renderApp";

async function payElectricity() {
  await renderApp("/providers/electricity");
  await waitFor(() => expect(fakeServer.sockets.sockets.sockets.size).toBe(1));
  await fillField("Account number", "1042 7788");
  await fillField("Amount", "40");
  await pressControl("Confirm");
  await pressControl(/^Pay 41\.00/);
}

function countHomeRequests(): number {
  return fakeServer.listRequests("GET /home").length;
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /providers", [ELECTRICITY]);
  fakeServer.respond("POST /providers/electricity/lookup", {
    holderName: "F. Rahimov",
    amountDue: "40.00",
  });
  fakeServer.respond("POST /quotes", createQuote());
});

it("refreshes Home after the event of a payment whose response is lost", async () => {
  fakeServer.respond("POST /payments", () => {
    fakeServer.sockets.emit("transaction:updated", { id: "transaction-1", status: "success" });
    return DROP_CONNECTION;
  });

  await payElectricity();

  await waitFor(() => expect(countHomeRequests()).toBe(2));
});

it("updates a paid receipt after a refund's event", async () => {
  fakeServer.respond("POST /payments", createTransaction());
  fakeServer.respond("GET /payments/transaction-1", createTransaction({ status: "reversed" }));
  await payElectricity();
  await screen.findByText("Paid");

  fakeServer.sockets.emit("transaction:updated", { id: "transaction-1", status: "reversed" });

  expect(await screen.findByText("Refunded")).toBeOnTheScreen();
});
