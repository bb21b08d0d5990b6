import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { useAccess } from "@/api/access";
import { storedIsAppLockEnabled } from "@/hooks/useAppLock";
import { createHome, getFutureTime, MSISDN } from "@/test/factories";
import { fakeServer, HttpError } from "@/test/fakeServer";
import { createFakeServices } from "@/test/fakeServices";
import { fillField, pressControl, renderApp } from "@/test/renderApp";
import { storeAccountJson } from "@/test/storage";

const EMPTY_ACCOUNT = { balance: "0.00", cashbackBalance: "0.00", hasPendingTransactions: false };

function countRequests(route: string): number {
  return fakeServer.listRequests(route).length;
}

function setAppState(state: AppStateStatus): void {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => calls.filter(([type]) => type === "change").forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  fakeServer.respond("GET /home", createHome());
  fakeServer.respond("GET /account/closure", EMPTY_ACCOUNT);
  fakeServer.respond("GET /pin", { isSet: true });
  fakeServer.respond("GET /pin/reset", { effectiveAt: null });
  fakeServer.respond("POST /pin/verify", {});
});
afterEach(() => useAccess.setState({ update: null }));

describe("a new session", () => {
  beforeEach(async () => {
    fakeServer.respond("DELETE /account", () => {
      if (countRequests("POST /pin/verify") > 0) return {};
      throw new HttpError(403, "pin_confirmation_required", "Enter your wallet PIN.");
    });
    await renderApp("/close-account");
    await pressControl("Close account");
    await pressControl("Close for good");
    await screen.findByLabelText("Enter your PIN");
  });

  it("sends the refused request again after the PIN", async () => {
    await fillField("Enter your PIN", "480215");

    expect(await screen.findByLabelText("Phone number")).toBeOnTheScreen();
    expect(countRequests("DELETE /account")).toBe(2);
  });

  it("shows the refusal when the PIN entry is cancelled", async () => {
    await pressControl("Cancel");

    expect(await screen.findByText("Enter your wallet PIN.")).toBeOnTheScreen();
    expect(countRequests("DELETE /account")).toBe(1);
  });
});

describe("a restricted session", () => {
  beforeEach(() => {
    const restrictedUntil = getFutureTime(2 * 3600 + 90);
    fakeServer.respond("GET /restriction", {
      restrictedUntil,
      hasPin: true,
      msisdn: MSISDN,
      packages: [],
    });
    fakeServer.respond("GET /home", () => {
      if (countRequests("POST /pin/verify") > 0) return createHome();
      throw new HttpError(403, "session_restricted", "Paused.", { restrictedUntil });
    });
  });

  it("sees the wait in place of a form", async () => {
    await renderApp("/transfer");

    expect(await screen.findByText(/^2 h 1 min left/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("You send")).not.toBeOnTheScreen();
  });

  it("gets Home after the PIN", async () => {
    await renderApp();

    await pressControl("Unlock now with PIN");
    await fillField("Enter your PIN", "480215");

    expect(await screen.findByRole("button", { name: /^Wallet \d/ })).toBeOnTheScreen();
  });
});

describe("the app lock", () => {
  it("covers the app at launch until the user authenticates", async () => {
    const services = createFakeServices();
    services.deviceSecurity.authenticate.mockResolvedValueOnce(false);
    await storeAccountJson("isAppLockEnabled", "true");
    await renderApp("/", services);
    await screen.findByText("Navo is locked");
    expect(screen.queryByRole("tab", { name: /^Home/ })).not.toBeOnTheScreen();

    await pressControl("Unlock");

    expect(await screen.findByRole("tab", { name: /^Home/ })).toBeOnTheScreen();
  });

  it.each([
    [5_000, false],
    [61_000, true],
    [-3_600_000, true],
  ])("after %d ms in the background, is locked: %s", async (elapsedMs, expected) => {
    const { deviceSecurity } = await renderApp("/devices");
    fireEvent.press(await screen.findByRole("switch", { name: "App lock" }));
    await waitFor(() => expect(storedIsAppLockEnabled.get()).toBe(true));
    deviceSecurity.authenticate.mockResolvedValue(false);

    setAppState("background");
    const now = jest.spyOn(Date, "now").mockReturnValue(Date.now() + elapsedMs);
    setAppState("active");
    now.mockRestore();

    expect(screen.queryByText("Navo is locked") !== null).toBe(expected);
  });

  it("cannot be turned on without a screen lock", async () => {
    const { deviceSecurity } = await renderApp("/devices");
    deviceSecurity.canAuthenticate.mockResolvedValue(false);

    fireEvent.press(await screen.findByRole("switch", { name: "App lock" }));

    expect(await screen.findByText(/Set up a screen lock/)).toBeOnTheScreen();
    expect(storedIsAppLockEnabled.get()).toBe(false);
  });
});

it("shows the update screen when the server refuses the version", async () => {
  const storeUrls = { android: "https://example.com/android", ios: "https://example.com/ios" };
  fakeServer.refuse("GET /home", 426, "update_required", "Update Navo.", storeUrls);

  await renderApp();

  expect(await screen.findByRole("button", { name: "Update Navo" })).toBeOnTheScreen();
});

it("does not offer to close an account that holds money", async () => {
  fakeServer.respond("GET /account/closure", { ...EMPTY_ACCOUNT, balance: "12.50" });

  await renderApp("/close-account");

  expect(await screen.findByText("Empty the wallet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Close account" })).toBeDisabled();
});

it("starts a PIN reset with the code, and shows its wait", async () => {
  const challenge = { resendAt: getFutureTime(60), expiresAt: getFutureTime(300) };
  fakeServer.respond("POST /pin/reset/otp", challenge);
  fakeServer.respond("POST /pin/reset", { effectiveAt: getFutureTime(24 * 3600 - 30) });
  await renderApp("/pin-reset");

  await pressControl("Choose a new PIN");
  await fillField("Choose a new PIN", "915274");
  await fillField("Repeat the PIN", "915274");
  await fillField("6-digit code", "123456");

  expect(await screen.findByText(/^23 h 59 min left/)).toBeOnTheScreen();
  const [request] = fakeServer.listRequests("POST /pin/reset");
  expect(request?.body).toEqual({ otp: "123456", newPin: "915274" });
});
