import { AppRegistry } from "react-native";

const mockNativeModule = { start: jest.fn(), stop: jest.fn() };

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: () => mockNativeModule,
}));

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
// Loaded after the spy, because the module registers its task when it loads.
const { startOngoingCall, stopOngoingCall } =
  jest.requireActual<typeof import("./ongoingCall")>("./ongoingCall");
const [taskName, provideTask] = registerHeadlessTask.mock.calls[0] ?? [];

/** Runs the headless task as Android does, and returns a mock that its end calls. */
function runHeadlessTask(): jest.Mock {
  const onFinish = jest.fn();
  void provideTask?.()({}).then(onFinish);
  return onFinish;
}

beforeEach(() => jest.useFakeTimers());

it("registers the task under the name that the native service starts", () => {
  expect(taskName).toBe("OngoingCall");
});

it("starts the service with its notification's title", () => {
  startOngoingCall("Internet call");

  expect(mockNativeModule.start).toHaveBeenCalledWith("Internet call");
});

it("keeps the task running during the call", async () => {
  startOngoingCall("Internet call");
  const onFinish = runHeadlessTask();

  await jest.runAllTimersAsync();

  expect(onFinish).not.toHaveBeenCalled();
});

it("ends the task and the service with the call", async () => {
  startOngoingCall("Internet call");
  const onFinish = runHeadlessTask();

  stopOngoingCall();
  await jest.runAllTimersAsync();

  expect(onFinish).toHaveBeenCalled();
  expect(mockNativeModule.stop).toHaveBeenCalled();
});

it("ends a task that starts after the call has ended", async () => {
  startOngoingCall("Internet call");
  stopOngoingCall();

  const onFinish = runHeadlessTask();
  await jest.runAllTimersAsync();

  expect(onFinish).toHaveBeenCalled();
});
