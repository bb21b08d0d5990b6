import { screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api/queryClient";
import { createHome, createQuote, createTransaction } from "@/test/factories";
import { fakeServer, HttpError } from "@/test/fakeServer";
import { pressControl, renderApp, setNetworkConnected } from "@/test/renderApp";

import { vehicleNumberSchema } from "./vehicleNumbers";

function createFine(violation: string, status = "unpaid") {
  const terms = { plate: "1234AB01", issuedAt: "2027-01-06", amount: "40.00" };
  return { ...terms, decreeNo: violation, violation, status };
}

async function selectAllFines() {
  await renderApp("/fines/1234AB01");
  await pressControl("Select all");
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /fines", {
    number: "1234AB01",
    fines: [createFine("Speeding"), createFine("Parking"), createFine("Red light", "pending")],
  });
  fakeServer.respond("POST /quotes", ({ body }) => createQuote({ id: body.destination.decreeNo }));
});

it.each([
  ["1234AB01", "1234AB01"],
  ["1234 ab 01", "1234AB01"],
  ["1234АВ01", "1234AB01"],
  ["0012-KM-02", "0012KM02"],
  ["1234", undefined],
])("parses the plate %j as %j", (text, expected) => {
  expect(vehicleNumberSchema.safeParse(text).data).toBe(expected);
});

it("leaves a pending fine out of the total", async () => {
  await selectAllFines();

  expect(await screen.findByText(/^Total 82\.00/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: /^Red light/ })).toBeDisabled();
});

it("disables Confirm when the wallet covers each fine but not their sum", async () => {
  fakeServer.respond("GET /home", createHome({ balance: "50.00" }));

  await selectAllFines();

  expect(await screen.findByText(/You need 32\.00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("searches for fines again once, however many are paid", async () => {
  fakeServer.respond("POST /payments", ({ body }) => {
    fakeServer.sockets.emit("transaction:updated", { id: body.quoteId, status: "success" });
    return createTransaction({ id: body.quoteId });
  });
  await selectAllFines();
  await waitFor(() => expect(fakeServer.sockets.sockets.sockets.size).toBe(1));

  await pressControl("Confirm");
  await pressControl(/^Pay 82\.00/);

  await screen.findByRole("button", { name: /^Parking, Paid/ });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(fakeServer.listRequests("GET /fines")).toHaveLength(2);
});

it("pays the next fine after a refusal", async () => {
  fakeServer.respond("POST /payments", ({ body }) => {
    if (body.quoteId === "Speeding") throw new HttpError(409, "already_paid", "Already paid.");
    return createTransaction();
  });
  await selectAllFines();

  await pressControl("Confirm");
  await pressControl(/^Pay 82\.00/);

  expect(await screen.findByRole("button", { name: /^Parking, Paid/ })).toBeOnTheScreen();
  expect(screen.getByText(/Already paid\./)).toBeOnTheScreen();
});

it("asks for the PIN once when its entry is cancelled", async () => {
  fakeServer.refuse("POST /payments", 403, "pin_confirmation_required", "Enter your wallet PIN.");
  await selectAllFines();
  await pressControl("Confirm");
  await pressControl(/^Pay 82\.00/);
  await screen.findByLabelText("Enter your PIN");

  await pressControl("Cancel");

  expect(await screen.findAllByText(/Enter your wallet PIN\./)).toHaveLength(2);
  expect(fakeServer.listRequests("POST /payments")).toHaveLength(1);
});

it("disables Pay when the connection is lost", async () => {
  await selectAllFines();
  await pressControl("Confirm");
  await screen.findByRole("button", { name: /^Pay 82\.00/ });

  setNetworkConnected(false);

  expect(screen.getByRole("button", { name: /^Pay 82\.00/ })).toBeDisabled();
});
