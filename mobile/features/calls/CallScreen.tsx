import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "@/components/Avatar";
import { NavyGradient } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SCREEN_MARGIN, SIZES } from "@/constants/theme";
import { useNameLookup } from "@/features/contacts/useContacts";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { useCall, useCallController } from "./callContext";
import { CallControls } from "./CallControls";
import type { CallState } from "./callMachine";
import { CallWarning, getWarning } from "./CallWarning";
import { DialPad } from "./DialPad";
import { useCallStatusText } from "./useCallStatusText";

const DISMISS_DELAY_MS = 2500;
const VISIBLE_KEY_COUNT = 14;

/** An ending that leaves the user nothing to decide closes by itself. */
function shouldDismiss(call: CallState): boolean {
  const isExpected = call.isIncoming || call.endReason === "completed" || call.isMinimized;
  return call.status === "ended" && isExpected && getWarning(call) === null;
}

export function CallScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const call = useCall();
  const controller = useCallController();
  const name = useNameLookup()(call.peerMsisdn);
  const statusText = useCallStatusText(call);
  const isShort = useIsShortScreen();
  const paddingBottom = useSafeAreaInsets().bottom + (isShort ? 8 : 32);
  // Null while the keypad is closed.
  const [sentKeys, setSentKeys] = useState<string | null>(null);
  const isKeypadOpen = sentKeys !== null && call.status === "connected";
  const isEnded = call.status === "ended";
  const isDismissing = shouldDismiss(call);

  useAnnouncement(call.status !== "connected" && statusText);
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (!isDismissing) return undefined;
    const timer = setTimeout(controller.dismiss, DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDismissing, controller]);

  function sendKey(key: string): void {
    controller.sendKey(key);
    setSentKeys(`${sentKeys}${key}`.slice(-VISIBLE_KEY_COUNT));
  }

  const leaveScreen = isEnded ? controller.dismiss : () => controller.setMinimized(true);
  return (
    <Modal
      onRequestClose={leaveScreen}
      aria-label={t("calls.internetCall")}
      backdropColor={colors.header}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <NavyGradient style={[styles.screen, { paddingBottom }]}>
        <Row style={styles.topBar}>
          {!isEnded && (
            <IconButton icon={ChevronDown} label={t("calls.minimize")} onPress={leaveScreen} />
          )}
        </Row>
        <ScrollView contentContainerStyle={[styles.content, { gap: isShort ? 10 : 24 }]}>
          <Column align="center" gap={4}>
            {!isKeypadOpen && (
              <View style={[styles.halo, { backgroundColor: colors.headerFill }]}>
                <Avatar name={name} size={isShort ? 64 : 116} />
              </View>
            )}
            <Text
              role="heading"
              variant="heading"
              color="headerText"
              align="center"
              numberOfLines={2}
            >
              {(isKeypadOpen && sentKeys) || name}
            </Text>
            <Text color="headerMuted" align="center" isTabular>
              {statusText}
            </Text>
          </Column>
          {isKeypadOpen && <DialPad isInCall onKey={sendKey} />}
          <CallWarning />
        </ScrollView>
        <CallControls
          isKeypadOpen={isKeypadOpen}
          onToggleKeypad={() => setSentKeys(isKeypadOpen ? null : "")}
        />
      </NavyGradient>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: SCREEN_MARGIN },
  topBar: { height: SIZES.touchTarget },
  content: { flexGrow: 1, justifyContent: "center", paddingBottom: 12 },
  halo: { padding: 11, marginBottom: 10, borderRadius: 80 },
});
