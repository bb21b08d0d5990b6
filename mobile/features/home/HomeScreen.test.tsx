import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { createHome, TOKENS } from "@/test/factories";
import { DROP_CONNECTION, fakeServer, HttpError } from "@/test/fakeServer";
import { pressControl, relaunchApp, renderApp, setNetworkConnected } from "@/test/renderApp";

const CACHE_KEY = `navo:queries:${TOKENS.accountId}`;

beforeEach(() => fakeServer.respond("GET /home", createHome()));

it("hides every balance on request", async () => {
  await renderApp();
  await screen.findByText(/48\.20/);

  await pressControl("Hide balances");

  expect(screen.queryByText(/48\.20|100\.00|18\.75/)).toBeNull();
});

it("says how old the line's balances are while billing is down", async () => {
  const line = { ...createHome().line, isStale: true, updatedAt: "2020-03-05T04:12:00Z" };
  fakeServer.respond("GET /home", createHome({ line }));

  await renderApp();

  expect(await screen.findByText(/Last updated 5 March 2020 at 09:12/)).toBeOnTheScreen();
});

it("loads after Retry when the first request fails", async () => {
  fakeServer.refuse("GET /home", 500, "internal_server_error", "Something went wrong.");
  await renderApp();
  await screen.findByText("Something went wrong.");
  fakeServer.respond("GET /home", createHome());

  await pressControl("Retry");

  expect(await screen.findByText("12,480")).toBeOnTheScreen();
});

it("acceptance 10, offline: Wallet shows cached balances and disables money actions", async () => {
  await renderApp();
  await screen.findByText("12,480");
  fakeServer.respond("GET /home", () => DROP_CONNECTION);

  setNetworkConnected(false);
  await pressControl("Wallet", "tab");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText(/^100\.00/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add money" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Utilities" })).toBeDisabled();
});

it("shows cached balances after a relaunch before any request returns", async () => {
  await renderApp();
  await waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain("48.20"));
  fakeServer.respond("GET /home", () => new Promise(() => {}));

  await relaunchApp();

  expect(await screen.findByText(/48\.20/)).toBeOnTheScreen();
});

it("treats a corrupt cache as a cache miss", async () => {
  await AsyncStorage.setItem(CACHE_KEY, '{"clientState":');

  await renderApp();

  expect(await screen.findByText("12,480")).toBeOnTheScreen();
});

it("refreshes an expired access token and repeats the request", async () => {
  fakeServer.respond("POST /auth/refresh", { ...TOKENS, accessToken: "access-2" });
  fakeServer.respond("GET /home", ({ headers }) => {
    if (headers.authorization !== "Bearer access-2") throw new HttpError(401, "unauthorized", "");
    return createHome();
  });

  await renderApp();

  expect(await screen.findByText("12,480")).toBeOnTheScreen();
});

it("returns to sign-in when the refresh is refused", async () => {
  fakeServer.refuse("GET /home", 401, "unauthorized", "Please sign in again.");
  fakeServer.refuse("POST /auth/refresh", 401, "unauthorized", "Please sign in again.");

  const services = await renderApp();

  expect(await screen.findByRole("button", { name: "Get code" })).toBeOnTheScreen();
  expect(await services.tokenStorage.read()).toBeNull();
});
