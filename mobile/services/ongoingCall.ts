/** Android's foreground service for a call (modules/ongoing-call). iOS has the `audio` mode. */
import { requireOptionalNativeModule } from "expo";
import { AppRegistry } from "react-native";

// Must equal TASK_NAME in OngoingCallService.kt.
const TASK_NAME = "OngoingCall";

const nativeModule = requireOptionalNativeModule<{ start(title: string): void; stop(): void }>(
  "OngoingCall",
);

let task = Promise.resolve();
let finishTask: (() => void) | undefined;

// Android runs a background app's timers only during a headless task. Reconnection needs them.
if (nativeModule) AppRegistry.registerHeadlessTask(TASK_NAME, () => () => task);

export function startOngoingCall(notificationTitle: string): void {
  task = new Promise((resolve) => {
    finishTask = resolve;
  });
  nativeModule?.start(notificationTitle);
}

export function stopOngoingCall(): void {
  finishTask?.();
  nativeModule?.stop();
}
