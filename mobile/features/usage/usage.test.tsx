import { screen, waitFor } from "@testing-library/react-native";

import { createHome, getFutureTime, MSISDN } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { pressControl, renderApp } from "@/test/renderApp";

import { formatRangeEnd, HOUR_MS } from "./usageRange";

const RECORD = { at: getFutureTime(-60), direction: "out", charge: "0.00" };
const USAGE = {
  msisdn: MSISDN,
  from: "2027-01-07T10:00:00Z",
  to: "2027-01-10T10:00:00Z",
  totals: { callSeconds: 125, smsCount: 0, dataKilobytes: 51200, charge: "1.20" },
  items: [
    { ...RECORD, id: "1", type: "call", destination: "+992935550144", volume: 125 },
    { ...RECORD, id: "2", type: "data", destination: "internet", volume: 51200 },
  ],
};

/** Picks the range's start and applies it. Resolves with the picker's earliest time. */
async function pickStart(time: number): Promise<number> {
  const { datePicker } = await renderApp("/usage");
  datePicker.openPicker.mockImplementation(({ onChange }) => onChange(new Date(time)));
  await pressControl(/^Period, /);
  await pressControl(new RegExp(`^${formatRangeEnd(Date.now() - 72 * HOUR_MS).split(",")[0]}`));
  return Number(datePicker.openPicker.mock.calls[0]?.[0].minimumDate);
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /usage", USAGE);
});

it("acceptance 9, usage detail limit: a date 4 days ago cannot be selected", async () => {
  const fourDaysAgo = Date.now() - 96 * HOUR_MS;

  const minimumTime = await pickStart(fourDaysAgo);

  expect((Date.now() - minimumTime) / HOUR_MS).toBeCloseTo(72, 1);
  expect(screen.getByRole("button", { name: formatRangeEnd(minimumTime) })).toBeOnTheScreen();
  expect(screen.queryByText(formatRangeEnd(fourDaysAgo))).toBeNull();
});

it("requests the picked range", async () => {
  const start = new Date(Date.now() - 5 * HOUR_MS);
  await pickStart(start.getTime());

  await pressControl("Show usage");

  await waitFor(() =>
    expect(fakeServer.listRequests("GET /usage").at(-1)?.query).toEqual({
      from: start.toISOString(),
    }),
  );
});

it("acceptance 9, usage detail: Download PDF opens the share sheet", async () => {
  const { documents } = await renderApp("/usage");

  await pressControl("Download PDF");

  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  expect(documents.sharePdf.mock.calls[0][0].html).toMatch(
    /\+992 90 123 4567.*7 Jan 2027, 15:00 – 10 Jan 2027, 15:00.*1\.20.*\+992 93 555 0144/s,
  );
});

it("filters the records by type", async () => {
  await renderApp("/usage");
  await screen.findByText("Mobile internet");

  await pressControl("Calls", "tab");

  expect(screen.getByText("+992 93 555 0144")).toBeOnTheScreen();
  expect(screen.queryByText("Mobile internet")).toBeNull();
});

it("says when the period has no usage", async () => {
  fakeServer.respond("GET /usage", { ...USAGE, items: [] });

  await renderApp("/usage");

  expect(await screen.findByText("No usage in this period")).toBeOnTheScreen();
});
