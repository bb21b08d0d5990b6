import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createHome,
  createQuote,
  createSchedule,
  createTransaction,
  ELECTRICITY,
  TEMPLATE,
} from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { fillField, pressControl, renderApp } from "@/test/renderApp";

const FAILED_SCHEDULE = createSchedule({
  status: "failed",
  problem: "short_funds",
  firstShortfallOn: "2027-01-08",
});

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /providers", [ELECTRICITY]);
  fakeServer.respond("GET /templates", [TEMPLATE]);
  fakeServer.respond("GET /payments/transaction-1", createTransaction());
  fakeServer.respond("POST /providers/electricity/lookup", {
    holderName: null,
    amountDue: "64.20",
  });
});

it("acceptance 12, failed schedule: its push opens the schedule as failed", async () => {
  fakeServer.respond("GET /home", createHome({ upcomingSchedules: [createSchedule()] }));
  const { push } = await renderApp();
  await screen.findByText("Automatic on 15 Jan");
  fakeServer.respond("GET /schedules", [FAILED_SCHEDULE]);

  act(() =>
    push.emitMessage({ data: { type: "schedule_failed", route: "/schedules" }, isOpened: true }),
  );

  expect(await screen.findByText("Failed")).toBeOnTheScreen();
  expect(
    screen.getByText("Not enough money in the wallet on 8 Jan and the day after."),
  ).toBeOnTheScreen();
});

it("names the daily limit when it delayed a run", async () => {
  const schedule = createSchedule({ problem: "daily_limit", firstShortfallOn: "2027-01-08" });
  fakeServer.respond("GET /schedules", [schedule]);

  await renderApp("/schedules/schedule-1");

  expect(await screen.findByText(/^This was over your daily limit on 8 Jan/)).toBeOnTheScreen();
});

it("pays a failed run through the payment flow", async () => {
  fakeServer.respond("GET /schedules", [FAILED_SCHEDULE]);
  fakeServer.respond("POST /schedules/schedule-1/quotes", createQuote());
  fakeServer.respond("POST /payments", createTransaction());
  await renderApp("/schedules");

  await pressControl("Pay now");
  await pressControl(/^Pay 41\.00/);

  expect(await screen.findByText("Paid")).toBeOnTheScreen();
});

it("resumes a failed schedule", async () => {
  fakeServer.respond("GET /schedules", [FAILED_SCHEDULE]);
  fakeServer.respond("POST /schedules/schedule-1/resume", () => {
    fakeServer.respond("GET /schedules", [createSchedule()]);
    return createSchedule();
  });
  await renderApp("/schedules");

  await pressControl("Resume");

  expect(await screen.findByText("Active")).toBeOnTheScreen();
});

it("makes a past payment automatic, with a maximum for its full bill", async () => {
  fakeServer.respond("POST /schedules", createSchedule());
  await renderApp("/transactions/transaction-1");
  await pressControl("Make automatic");
  await pressControl("Full bill", "tab");
  await fillField("Pay bills up to", "300,5");

  await pressControl("Save");

  await screen.findByText("Recurring payment saved");
  expect(fakeServer.listRequests("POST /schedules")[0]?.body).toMatchObject({
    templateId: TEMPLATE.id,
    mode: "full_bill",
    amount: "300.50",
  });
});

it("opens a saved payment with its amount due", async () => {
  await renderApp("/wallet");
  await screen.findByText("Due 64.20");

  await pressControl(/^Flat/);

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("64.20");
});

it("renames a saved payment", async () => {
  fakeServer.respond("PUT /templates/template-1", TEMPLATE);
  await renderApp("/templates/edit?templateId=template-1");
  await fillField("Name", " Dacha ");

  await pressControl("Save");

  await waitFor(() =>
    expect(fakeServer.listRequests("PUT /templates/template-1")[0]?.body).toMatchObject({
      name: "Dacha",
      amount: null,
    }),
  );
});
