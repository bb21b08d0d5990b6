import { onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand";

export interface Connectivity {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export const connectivityStore = createStore<Connectivity>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

export function selectIsOnline(connectivity: Connectivity): boolean {
  return connectivity.hasNetwork && connectivity.isServerReachable;
}

export function setServerReachable(isServerReachable: boolean): void {
  connectivityStore.setState({ isServerReachable });
}

export function setHasNetwork(hasNetwork: boolean): void {
  connectivityStore.setState({ hasNetwork });
}

onlineManager.setEventListener((setOnline) =>
  connectivityStore.subscribe((connectivity) => setOnline(selectIsOnline(connectivity))),
);
