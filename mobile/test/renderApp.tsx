import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";

import { queryClient } from "@/api/queryClient";
import { EnvironmentProvider } from "@/context/environment";
import { useSession } from "@/context/session";

import { TOKENS } from "./factories";
import { fakeServer } from "./fakeServer";
import { createFakeServices } from "./fakeServices";

type FakeServices = ReturnType<typeof createFakeServices>;

const routes = getMockContext("./app");
// On an empty cache Babel takes minutes over the app's modules, which no test's timeout may count.
routes.keys().forEach((key: string) => routes(key));

/** Renders the whole app at `path`, as its entry point does, against the fake server. */
export function renderSignedOutApp(path = "/", services = createFakeServices()): FakeServices {
  const settings = {
    apiUrl: fakeServer.getUrl(),
    termsUrl: "https://example.com/terms",
    privacyUrl: "https://example.com/privacy",
  };
  render(
    <EnvironmentProvider services={services} settings={settings}>
      <ExpoRoot context={routes} location={path} />
    </EnvironmentProvider>,
  );
  return services;
}

export async function renderApp(
  path = "/",
  services = createFakeServices(),
): Promise<FakeServices> {
  await AsyncStorage.setItem("navo:device:installationId", JSON.stringify("installation-1"));
  await services.tokenStorage.write(JSON.stringify(TOKENS));
  return renderSignedOutApp(path, services);
}

/** Ends the process as far as the app can tell: only what it stored survives. */
export async function relaunchApp(path = "/"): Promise<FakeServices> {
  cleanup();
  useSession.setState({ accountId: null });
  queryClient
    .getQueryCache()
    .getAll()
    .forEach((query) => query.reset());
  return renderApp(path);
}

export function setNetworkConnected(isConnected: boolean): void {
  const listeners = jest.mocked(NetInfo.addEventListener).mock.calls.map(([listener]) => listener);
  // The app reads only `isConnected`.
  act(() => listeners.forEach((listener) => listener({ isConnected } as NetInfoState)));
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  await waitFor(() => expect(screen.getAllByRole(role, { name }).at(-1)).toBeEnabled());
  for (const control of screen.getAllByRole(role, { name }).slice(-1)) fireEvent.press(control);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Timers that run in real time, and that `advanceTime` can move forward. */
export function enableTimeControl(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
  });
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
