import { screen, waitFor } from "@testing-library/react-native";

import { createHome, MSISDN } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { pressControl, relaunchApp, renderApp } from "@/test/renderApp";

const EXCHANGE_ROUTE = `POST /lines/${MSISDN}/points/exchanges`;
const REWARD = { type: "data", validityDays: 30, available: true };
const REWARDS = [
  { ...REWARD, id: "small", name: "1,024 MB", costPoints: 500 },
  { ...REWARD, id: "large", name: "10,240 MB", costPoints: 3000 },
];

async function exchangeReward(): Promise<void> {
  await pressControl("Exchange");
  await pressControl("Exchange 500 points");
}

function countDistinctKeys(): number {
  const requests = fakeServer.listRequests(EXCHANGE_ROUTE);
  return new Set(requests.map(({ headers }) => headers["idempotency-key"])).size;
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /rewards", { items: REWARDS });
  fakeServer.respond(EXCHANGE_ROUTE, { id: "exchange-1", status: "success" });
});

it("disables a reward that costs more than the balance", async () => {
  await renderApp("/points");

  expect(await screen.findByRole("button", { name: "660 more needed" })).toBeDisabled();
});

it.each([
  ["success", "1,024 MB added to your packages"],
  ["pending", "We're adding 1,024 MB and will notify you."],
  ["failed", "This reward couldn't be added to the line. Your points are back."],
])("reports an exchange whose status is %s", async (status, expectedMessage) => {
  fakeServer.respond(EXCHANGE_ROUTE, { id: "exchange-1", status });
  await renderApp("/points");

  await exchangeReward();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("repeats the key of an unanswered exchange after a relaunch", async () => {
  fakeServer.refuse(EXCHANGE_ROUTE, 500, "internal_server_error", "Try again.");
  await renderApp("/points");
  await exchangeReward();
  await screen.findByText("Try again.");
  await relaunchApp("/points");

  await exchangeReward();

  await waitFor(() => expect(fakeServer.listRequests(EXCHANGE_ROUTE)).toHaveLength(2));
  expect(countDistinctKeys()).toBe(1);
});

it("uses a new key for a second exchange of the same reward", async () => {
  await renderApp("/points");
  await exchangeReward();
  await waitFor(() => expect(screen.queryByText("Get 1,024 MB?")).not.toBeOnTheScreen());

  await exchangeReward();

  await waitFor(() => expect(countDistinctKeys()).toBe(2));
});

it("groups the history by month and filters it", async () => {
  const entry = { reason: "Reason", isPending: false };
  const entries = [
    { ...entry, id: "1", kind: "spent", delta: -500, createdAt: "2026-12-31T20:00:00Z" },
    { ...entry, id: "2", kind: "earned", delta: 180, createdAt: "2026-12-20T10:00:00Z" },
  ];
  fakeServer.respond(`GET /lines/${MSISDN}/points/entries`, ({ query }) => ({
    items: entries.filter(({ kind }) => !query.kind || kind === query.kind),
    nextCursor: null,
  }));
  await renderApp("/points");
  await pressControl("History", "tab");
  await screen.findByText("January 2027");

  await pressControl("Earned", "radio");

  expect(await screen.findByText("December 2026")).toBeOnTheScreen();
  expect(screen.queryByText("January 2027")).toBeNull();
});
