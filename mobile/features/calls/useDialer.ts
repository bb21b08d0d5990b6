import { useState } from "react";

import type { CallLogType } from "@/api/generated/endpoints.schemas";
import type { SheetControls } from "@/components/Sheet";
import {
  isAccessGranted,
  useAddressBook,
  useAppUsers,
  useContactsPermission,
} from "@/features/contacts/useContacts";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";

import { useCallController } from "./callContext";
import { isCellularOnly, openSystemDialer } from "./cellular";
import { refreshRecents } from "./recents";

/** Why a call cannot be placed as asked. */
export interface Obstacle {
  number: string;
  cause: "offline" | "noAccess" | "notContact" | "notAppUser" | "cannotDial";
}

export interface Dialer {
  /** `isKnownAppUser` is for a number that Recents shows an internet call with. */
  placeCall(number: string, type: CallLogType, isKnownAppUser?: boolean): void;
  obstacle: Obstacle | null;
  obstacleControls: SheetControls;
}

export function useDialer(): Dialer {
  const controller = useCallController();
  const isOnline = useIsOnline();
  const hasAccess = isAccessGranted(useContactsPermission().data);
  const addressBook = useAddressBook().data;
  const appUsers = useAppUsers();
  const [obstacle, setObstacle] = useState<Obstacle | null>(null);
  const sheet = useSheet();

  function showObstacle(number: string, cause: Obstacle["cause"]): void {
    setObstacle({ number, cause });
    sheet.open();
  }

  async function placeCellularCall(number: string): Promise<void> {
    if (await openSystemDialer(number)) await refreshRecents();
    else showObstacle(number, "cannotDial");
  }

  function placeCall(number: string, type: CallLogType, isKnownAppUser = false): void {
    if (type === "cellular" || isCellularOnly(number)) void placeCellularCall(number);
    else if (!isOnline) showObstacle(number, "offline");
    else if (isKnownAppUser || appUsers.has(number)) controller.dial(number);
    else if (!hasAccess) showObstacle(number, "noAccess");
    else if (addressBook?.contactsByNumber.has(number)) showObstacle(number, "notAppUser");
    else showObstacle(number, "notContact");
  }

  return { placeCall, obstacle, obstacleControls: sheet.controls };
}
