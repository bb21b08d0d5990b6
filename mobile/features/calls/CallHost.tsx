import NetInfo from "@react-native-community/netinfo";
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import type { Call, CallSignal } from "@/api/generated/endpoints.schemas";
import { connectSocket, disconnectSocket } from "@/api/socket";
import { useServices } from "@/context/environment";
import { useSocketEvent } from "@/hooks/useSocketEvent";

import { CallBar } from "./CallBar";
import { CallContext } from "./callContext";
import { createCallController } from "./callController";
import { isCallOpen } from "./callMachine";
import { CallScreen } from "./CallScreen";
import { refreshMissedCount, refreshRecents } from "./recents";

/** The old network's socket would take a ping timeout to fail; its successor restarts ICE. */
function reconnectOnNetworkChange(): () => void {
  let previousType: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (previousType !== undefined && type !== previousType && isConnected) {
      disconnectSocket();
      connectSocket();
    }
    previousType = type;
  });
}

/** Owns the internet call, and shows it over or above the signed-in screens. */
export function CallHost({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [controller] = useState(() => createCallController(services));
  const { status, isMinimized } = useStore(controller.store);
  const isOpen = isCallOpen(status);
  const hasBar = isOpen && isMinimized;
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  useSocketEvent("connect", () => void controller.syncCall());
  useSocketEvent<CallSignal>("call:signal", controller.receiveSignal);
  useSocketEvent<Call>("call:updated", (call) => {
    controller.receiveUpdate(call);
    if (call.status !== "ended") return;
    void refreshRecents();
    if (call.isIncoming) void refreshMissedCount();
  });
  useEffect(() => (isOpen ? reconnectOnNetworkChange() : undefined), [isOpen]);
  useEffect(() => controller.hangUp, [controller]);

  return (
    <CallContext value={controller}>
      {hasBar && <CallBar />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      {status !== "idle" && !hasBar && <CallScreen />}
    </CallContext>
  );
}
