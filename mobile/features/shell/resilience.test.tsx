import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { closeSession } from "@/context/session";
import { storedOutbox } from "@/features/chat/outbox";
import { storedSubmissions } from "@/features/payment/submissions";
import { createHome, createQuote, getFutureTime, MSISDN, TOKENS } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import { pressControl, renderApp, renderSignedOutApp } from "@/test/renderApp";
import { storeAccountJson } from "@/test/storage";
import { getServerTime, recordServerTime } from "@/utils/clock";

const HOME_BUTTON = { name: /^Wallet \d/ };

beforeEach(() => fakeServer.respond("GET /home", createHome()));

it("erases a token that outlived an uninstall", async () => {
  const services = createFakeServices();
  await services.tokenStorage.write(JSON.stringify(TOKENS));

  renderSignedOutApp("/", services);

  expect(await screen.findByLabelText("Phone number")).toBeOnTheScreen();
  expect(await services.tokenStorage.read()).toBeNull();
});

it.each([
  ["truncated", '{"clientState":{"quer'],
  ["misshapen", '{"timestamp":1,"clientState":{"queries":7}}'],
  ["older", '{"timestamp":1,"buster":"0.9.0","clientState":{"queries":[],"mutations":[]}}'],
])("treats the %s cache as a miss, and keeps what is unsent", async (_kind, json) => {
  const submissions = [{ quoteId: "quote-1", idempotencyKey: "key-1" }];
  const message = { clientId: "client-1", msisdn: MSISDN, createdAt: 1, text: "Hello" };
  await storeAccountJson("chatOutbox", JSON.stringify([{ ...message, state: "queued" }]));
  fakeServer.refuse("POST /quotes/quote-1/cancel", 503, "unavailable", "Unavailable.");
  await storeAccountJson("submissions", JSON.stringify(submissions));
  await AsyncStorage.setItem(`navo:queries:${TOKENS.accountId}`, json);

  await renderApp();

  expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen();
  expect(storedSubmissions.get()).toEqual(submissions);
  expect(storedOutbox.get()).toMatchObject([message]);
});

it("recovers from a render error", async () => {
  const errorLog = jest.spyOn(console, "error").mockImplementation(() => undefined);
  fakeServer.respond("GET /home", { ...createHome(), wallet: null });
  await renderApp();
  await screen.findByRole("button", { name: /^Reload/ });
  fakeServer.respond("GET /home", createHome());

  await pressControl(/^Reload/);

  expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen();
  errorLog.mockRestore();
});

it("follows the server's clock when the device's is a day off", () => {
  const serverTime = getFutureTime(24 * 3600);

  recordServerTime(new Date(serverTime).toUTCString());

  expect(Math.abs(getServerTime() - Date.parse(serverTime))).toBeLessThan(2000);
  recordServerTime(new Date().toUTCString());
});

it.each(["/top-up", "/add-money", "/move", "/transfer", "/close-account", "/pin-reset"])(
  "submits nothing for a deep link to %s",
  async (path) => {
    fakeServer.respond("POST /quotes", createQuote());
    const query = new URLSearchParams({ msisdn: MSISDN, amount: "10", pin: "480215" });

    await renderApp(`${path}?${query}`);
    await waitFor(() => expect(fakeServer.listRequests("GET /home")).not.toHaveLength(0));
    // Longer than the debounce of a form's quote.
    await new Promise((resolve) => setTimeout(resolve, 800));

    const routes = ["POST /payments", "POST /transfers", "DELETE /account", "POST /pin/reset/otp"];
    expect(routes.flatMap(fakeServer.listRequests)).toEqual([]);
  },
);

it("erases the account's photos and PDFs when its session ends", async () => {
  const { photos, documents } = await renderApp("/about");
  await screen.findByRole("heading", { name: "About Navo" });

  await act(closeSession);

  expect(photos.erasePhotos).toHaveBeenCalledTimes(1);
  expect(documents.eraseDocuments).toHaveBeenCalledTimes(1);
});
