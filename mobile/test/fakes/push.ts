import type { PushMessage, PushPermission } from "@/services/push";

export function createFakePushService() {
  const listeners = new Set<(message: PushMessage) => void>();
  const launchMessages: PushMessage[] = [];
  return {
    getPermission: jest.fn(async (): Promise<PushPermission> => "granted"),
    requestPermission: jest.fn(async (): Promise<PushPermission> => "granted"),
    register: jest.fn(async (): Promise<string | null> => null),
    onMessage(listener: (message: PushMessage) => void) {
      listeners.add(listener);
      launchMessages.splice(0).forEach(listener);
      return () => void listeners.delete(listener);
    },
    /** Before the app is rendered, this is the tap that launches it. */
    emitMessage(message: PushMessage) {
      if (listeners.size === 0) launchMessages.push(message);
      listeners.forEach((listener) => listener(message));
    },
  };
}
