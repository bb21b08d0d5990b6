import Grip from "lucide-react-native/icons/grip";
import MicOff from "lucide-react-native/icons/mic-off";
import Phone from "lucide-react-native/icons/phone";
import Volume2 from "lucide-react-native/icons/volume-2";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, Row } from "@/components/Stack";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { useCall, useCallController } from "./callContext";
import { RoundButton } from "./RoundButton";

interface CallControlsProps {
  isKeypadOpen: boolean;
  onToggleKeypad: () => void;
}

export function CallControls({ isKeypadOpen, onToggleKeypad }: CallControlsProps): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const controller = useCallController();
  const isShort = useIsShortScreen();
  const size = isShort ? 56 : 68;

  if (call.status === "incoming") {
    return (
      <Row justify="space-around" align="flex-start">
        <RoundButton
          icon={Phone}
          tone="end"
          label={t("calls.decline")}
          onPress={controller.hangUp}
        />
        <RoundButton
          icon={Phone}
          tone="accept"
          label={t("calls.accept")}
          onPress={controller.accept}
        />
      </Row>
    );
  }
  if (call.status === "ended") {
    return (
      <Row justify="space-around" align="flex-start">
        <RoundButton icon={X} label={t("common.close")} onPress={controller.dismiss} />
        <RoundButton
          icon={Phone}
          tone="accept"
          label={t(call.isIncoming ? "calls.callBack" : "calls.callAgain")}
          onPress={() => controller.dial(call.peerMsisdn)}
        />
      </Row>
    );
  }
  return (
    <Column gap={isShort || isKeypadOpen ? 12 : 40} align="center">
      <Row gap={isShort ? 4 : 16} align="flex-start">
        <RoundButton
          icon={MicOff}
          size={size}
          label={t("calls.mute")}
          isOn={call.isMuted}
          onPress={controller.toggleMute}
        />
        <RoundButton
          icon={Grip}
          size={size}
          label={t("calls.sections.keypad")}
          isOn={isKeypadOpen}
          isDisabled={call.status !== "connected"}
          onPress={onToggleKeypad}
        />
        <RoundButton
          icon={Volume2}
          size={size}
          label={t("calls.speaker")}
          isOn={call.isSpeakerOn}
          onPress={controller.toggleSpeaker}
        />
      </Row>
      <RoundButton
        icon={Phone}
        tone="end"
        size={size + 4}
        label={t("calls.hangUp")}
        isLabelHidden
        onPress={controller.hangUp}
      />
    </Column>
  );
}
