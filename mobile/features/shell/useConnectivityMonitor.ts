import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { connectivityStore, setHasNetwork } from "@/api/connectivity";
import { getHealth } from "@/api/generated/endpoints";

const PROBE_INTERVAL_MS = 3000;

// NetInfo's own reachability check calls a third-party host; Navo's server is what matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The client records the outcome of every request, so the result here is not needed. */
function probeServer(): void {
  void Promise.allSettled([getHealth()]);
}

export function useConnectivityMonitor(): void {
  const needsProbe = useStore(
    connectivityStore,
    (state) => state.hasNetwork && !state.isServerReachable,
  );

  useEffect(
    () => NetInfo.addEventListener((state) => setHasNetwork(state.isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!needsProbe) return undefined;
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsProbe]);
}
