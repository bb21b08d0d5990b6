import { screen, waitFor } from "@testing-library/react-native";

import { createHome, getFutureTime } from "@/test/factories";
import { fakeServer, HttpError } from "@/test/fakeServer";
import { fillField, pressControl, relaunchApp, renderApp } from "@/test/renderApp";

const MSISDN = "+992907654321";
const primaryHome = createHome();
const linkedLine = { ...primaryHome.line, msisdn: MSISDN, label: "Zarina", isPrimary: false };
const linkedHome = createHome({
  line: linkedLine,
  packages: primaryHome.packages.map((item) => ({ ...item, remaining: 315 })),
});

function respondForLinkedLine(answer: () => unknown): void {
  fakeServer.respond("GET /home", ({ query }) => (query.msisdn ? answer() : primaryHome));
}

async function switchToLinkedLine(): Promise<void> {
  await screen.findByText("12,480");
  await pressControl(/^Switch line/);
  await pressControl(/^Zarina/, "radio");
}

beforeEach(() => {
  respondForLinkedLine(() => linkedHome);
  fakeServer.respond("GET /lines", { items: [primaryHome.line, linkedLine], maxCount: 5 });
});

it("acceptance 3, switch lines: the package balances change to that line", async () => {
  await renderApp();

  await switchToLinkedLine();

  expect(await screen.findAllByText("315")).toHaveLength(2);
  expect(screen.queryByText("12,480")).toBeNull();
});

it("shows nothing of the previous line while the next one loads", async () => {
  respondForLinkedLine(() => new Promise(() => {}));
  await renderApp();

  await switchToLinkedLine();

  expect(screen.queryByText(/12,480|48\.20|2,340/)).toBeNull();
});

it("keeps the active line across a relaunch", async () => {
  await renderApp();
  await switchToLinkedLine();

  await relaunchApp();

  expect(await screen.findByRole("button", { name: /^Switch line, Zarina/ })).toBeOnTheScreen();
});

it("returns to the primary line when access to the active one has ended", async () => {
  respondForLinkedLine(() => Promise.reject(new HttpError(404, "not_found", "Not found")));
  await renderApp();

  await switchToLinkedLine();

  expect(await screen.findByText(/no longer have access to \+992 90 765 4321/)).toBeOnTheScreen();
  expect(await screen.findByText("12,480")).toBeOnTheScreen();
});

it("adds a line by its code and makes it active", async () => {
  const challenge = { resendAt: getFutureTime(60), expiresAt: getFutureTime(300) };
  fakeServer.respond("POST /lines/otp", challenge);
  fakeServer.respond("POST /lines", linkedLine);
  await renderApp("/lines/add");
  await fillField("Phone number", "90 765 43 21");
  await fillField("Name (optional)", "Zarina ");
  await pressControl("Get code");

  await fillField("6-digit code", "123456");

  expect(await screen.findByRole("button", { name: /^Switch line, Zarina/ })).toBeOnTheScreen();
  const expectedBody = { msisdn: MSISDN, label: "Zarina", otp: "123456" };
  expect(fakeServer.listRequests("POST /lines")[0]?.body).toEqual(expectedBody);
});

it("offers no Add line at the limit", async () => {
  fakeServer.respond("GET /lines", { items: [primaryHome.line, linkedLine], maxCount: 2 });

  await renderApp("/lines");

  expect(await screen.findByText(/up to 2 lines/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add line" })).toBeNull();
});

it("keeps the typed name when renaming fails", async () => {
  fakeServer.refuse(`PATCH /lines/${MSISDN}`, 500, "internal_server_error", "Try again.");
  await renderApp("/lines");
  await pressControl("Options for Zarina");
  await fillField("Name", "Sister");

  await pressControl("Save");

  expect(await screen.findByText("Try again.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sister");
});

it("removes a line only after confirmation", async () => {
  fakeServer.respond(`DELETE /lines/${MSISDN}`, () =>
    fakeServer.respond("GET /lines", { items: [primaryHome.line], maxCount: 5 }),
  );
  await renderApp("/lines");
  await pressControl("Options for Zarina");
  await pressControl("Remove line");
  expect(fakeServer.listRequests(`DELETE /lines/${MSISDN}`)).toHaveLength(0);

  await pressControl("Remove");

  await waitFor(() => expect(screen.queryByText("Zarina")).not.toBeOnTheScreen());
});

it("says when a package runs out at the current pace", async () => {
  fakeServer.respond(`GET /lines/${primaryHome.line.msisdn}/forecast`, {
    items: [{ type: "data", dailyUsage: 1040, runsOutAt: "2027-01-22T08:00:00Z" }],
  });

  await renderApp("/packages");

  expect(await screen.findByText("At this pace your data runs out on 22 Jan")).toBeOnTheScreen();
});
