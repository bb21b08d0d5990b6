import { createContext, use } from "react";
import { useStore } from "zustand";

import type { CallController } from "./callController";
import type { CallState } from "./callMachine";

export const CallContext = createContext<CallController | null>(null);

export function useCallController(): CallController {
  const controller = use(CallContext);
  if (!controller) throw new Error("useCallController requires a CallHost");
  return controller;
}

export function useCall(): CallState {
  return useStore(useCallController().store);
}
