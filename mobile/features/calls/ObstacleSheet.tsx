import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ConfirmSheet";
import { useNameLookup } from "@/features/contacts/useContacts";
import { showSuccessToast } from "@/utils/toasts";

import type { Dialer } from "./useDialer";

export function ObstacleSheet({ dialer }: { dialer: Dialer }): ReactElement | null {
  const { t } = useTranslation();
  const getName = useNameLookup();
  const { obstacle, obstacleControls, placeCall } = dialer;
  if (!obstacle) return null;
  const { number, cause } = obstacle;
  const isCopy = cause === "cannotDial";

  function runAlternative(): void {
    obstacleControls.onClose();
    if (isCopy) void setStringAsync(number).then(() => showSuccessToast(t("calls.copied")));
    else placeCall(number, "cellular");
  }

  return (
    <ConfirmSheet
      {...obstacleControls}
      title={t(`calls.obstacles.${cause}.title`)}
      message={t(`calls.obstacles.${cause}.message`, { name: getName(number) })}
      action={{ label: t(isCopy ? "calls.copy" : "calls.callByCellular"), onPress: runAlternative }}
    />
  );
}
