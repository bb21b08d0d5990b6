import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, configure } from "@testing-library/react-native";

import { connectivityStore } from "@/api/connectivity";
import { closeSession } from "@/context/session";

import { listUnlabelledControls } from "./accessibility";
import { fakeServer } from "./fakeServer";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("./bottomSheetMock"));
// FlashList renders only the rows that fit in the size that it measures.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
  digestStringAsync: jest.fn(async (_algorithm: string, text: string) =>
    jest.requireActual("node:crypto").createHash("sha256").update(text).digest("hex"),
  ),
}));

configure({ asyncUtilTimeout: 10_000 });

// The app talks to a real socket, whose responses arrive outside React's act() scope.
const logError = console.error;
console.error = (...parts: unknown[]) => {
  if (!String(parts[0]).includes("not wrapped in act")) logError(...parts);
};

beforeAll(() => fakeServer.start());
afterAll(() => fakeServer.stop());
afterEach(async () => {
  const unlabelledControls = listUnlabelledControls();
  cleanup();
  await closeSession();
  await AsyncStorage.clear();
  connectivityStore.setState(connectivityStore.getInitialState());
  fakeServer.reset();
  jest.useRealTimers();
  expect(unlabelledControls).toEqual([]);
});
