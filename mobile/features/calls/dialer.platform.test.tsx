import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { createHome } from "@/test/factories";
import { fakeServer } from "@/test/fakeServer";
import { pressControl, renderApp, setNetworkConnected } from "@/test/renderApp";

import { openSystemDialer } from "./cellular";

jest.mock("expo-clipboard");
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

async function typeKeys(keys: string) {
  for (const key of keys) await pressControl(key);
}

beforeEach(async () => {
  jest.mocked(openURL).mockClear();
  jest.mocked(setStringAsync).mockResolvedValue(true);
  fakeServer.respond("GET /home", createHome());
  await renderApp("/calls");
});

it("dials a pasted number and logs it when Recents opens", async () => {
  fakeServer.respond("POST /calls/cellular", {});
  fakeServer.respond("GET /calls", { items: [], nextCursor: null });
  jest.mocked(getStringAsync).mockResolvedValue("\u202a(+992) 90-123-45-67\u202c");

  await pressControl("Paste a number");
  await screen.findByText("90 123 4567");
  await pressControl("Call");
  await waitFor(() => expect(openURL).toHaveBeenCalledWith("tel:+992901234567"));
  await pressControl("Recents", "tab");

  await screen.findByText("No calls here yet");
  expect(fakeServer.listRequests("POST /calls/cellular")).toMatchObject([
    { body: { calls: [{ number: "+992901234567" }] } },
  ]);
});

it("hands 112 to the system dialer with Internet selected and offline", async () => {
  await pressControl("Internet", "tab");
  setNetworkConnected(false);
  await typeKeys("112");
  await pressControl("Call");

  expect(openURL).toHaveBeenCalledWith("tel:112");
});

it("treats a rejected hand-off as a cancellation on iOS, and as a failure on Android", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("Unable to open URL"));

  expect(await openSystemDialer("+992901234567")).toBe(Platform.OS === "ios");
});

it("dials a service code on Android, and offers Copy on iOS", async () => {
  await typeKeys("*100#");
  await pressControl("Call");

  if (Platform.OS === "ios") {
    await pressControl("Copy");
    expect(setStringAsync).toHaveBeenCalledWith("*100#");
  } else {
    expect(openURL).toHaveBeenCalledWith("tel:*100%23");
  }
});

it("types + on a long press of 0, and clears on a long press of Delete", async () => {
  fireEvent(await screen.findByRole("button", { name: "0" }), "longPress");
  await typeKeys("79");
  expect(screen.getByText("+7 9")).toBeVisible();

  fireEvent(screen.getByRole("button", { name: "Delete" }), "longPress");

  expect(screen.getByText("Enter a number or spell a name")).toBeVisible();
});

it("says why an internet call is not offered", async () => {
  await pressControl("Internet", "tab");
  await typeKeys("907654321");
  await pressControl("Call");

  expect(await screen.findByText("Internet calls need your contacts")).toBeVisible();
  expect(openURL).not.toHaveBeenCalled();
});
