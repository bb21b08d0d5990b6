import { openSettings } from "expo-linking";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { COLOR_SCHEMES, RADII } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { i18n } from "@/utils/i18n";
import { showErrorToast } from "@/utils/toasts";

import { useCall, useCallController } from "./callContext";
import type { CallState } from "./callMachine";
import { openSystemDialer } from "./cellular";
import { refreshRecents } from "./recents";

// The call screen is navy in both themes.
const { amber, amberTint } = COLOR_SCHEMES.dark;

export function getWarning(call: CallState): string | null {
  if (call.status === "reconnecting" || (call.status === "connected" && call.isQualityPoor)) {
    return i18n.t("calls.weakConnection");
  }
  switch (call.endReason) {
    case "microphone_denied":
    case "connection_lost":
    case "unavailable":
      return i18n.t(`calls.advice.${call.endReason}`);
    case "no_answer":
      return call.isIncoming ? null : i18n.t("calls.advice.no_answer");
    default:
      return call.errorMessage;
  }
}

/** What is wrong with the call, and the way around it. */
export function CallWarning(): ReactElement | null {
  const { t } = useTranslation();
  const call = useCall();
  const controller = useCallController();
  const warning = getWarning(call);
  useAnnouncement(warning);
  if (!warning) return null;

  async function callByCellular(): Promise<void> {
    controller.hangUp();
    controller.dismiss();
    if (await openSystemDialer(call.peerMsisdn)) await refreshRecents();
    else showErrorToast(t("calls.obstacles.cannotDial.message"));
  }

  const action =
    call.endReason === "microphone_denied"
      ? { label: t("common.openSettings"), onPress: () => void openSettings() }
      : { label: t("calls.callByCellular"), onPress: () => void callByCellular() };
  return (
    <Row role="alert" gap={10} style={styles.warning}>
      <Row gap={10} style={[styles.message, call.status === "ended" && styles.fullWidth]}>
        <TriangleAlert size={19} color={amber} style={styles.icon} />
        <Text variant="caption" style={styles.text}>
          {warning}
        </Text>
      </Row>
      <Button isCompact {...action} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({
  warning: { flexWrap: "wrap", padding: 12, borderRadius: RADII.card, backgroundColor: amberTint },
  message: { flexGrow: 1, flexBasis: 150 },
  fullWidth: { flexBasis: "100%" },
  icon: { flexShrink: 0 },
  text: { flex: 1, color: amber },
  button: { flexGrow: 1 },
});
