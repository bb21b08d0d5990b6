import MicOff from "lucide-react-native/icons/mic-off";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SCREEN_MARGIN, SIZES } from "@/constants/theme";
import { useNameLookup } from "@/features/contacts/useContacts";
import { useColors } from "@/hooks/useColors";

import { useCall, useCallController } from "./callContext";
import { CALL_COLORS } from "./RoundButton";
import { useCallStatusText } from "./useCallStatusText";

/** Returns to the call from any other screen. */
export function CallBar(): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const { setMinimized } = useCallController();
  const name = useNameLookup()(call.peerMsisdn);
  const Icon = call.isMuted ? MicOff : Phone;
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: CALL_COLORS.accept }}>
      <Touchable
        label={`${t("calls.returnToCall")}, ${name}`}
        onPress={() => setMinimized(false)}
        style={styles.bar}
      >
        <Icon size={18} color={useColors().headerText} />
        <Text weight="semibold" color="headerText" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="headerText" isTabular maxFontSizeMultiplier={1.2}>
          {useCallStatusText(call)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SCREEN_MARGIN,
  },
  name: { flex: 1 },
});
