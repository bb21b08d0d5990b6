import Globe from "lucide-react-native/icons/globe";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NavyGradient } from "@/components/Header";
import { LanguageSheet } from "@/components/LanguageSheet";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { LANGUAGE_NAMES } from "@/constants/market";
import { RADII, SCREEN_MARGIN, SIZES } from "@/constants/theme";
import { getLanguage } from "@/context/preferences";
import { useColors } from "@/hooks/useColors";
import { useSheet } from "@/hooks/useSheet";

import { Brand } from "./Brand";
import { SignInForm } from "./SignInForm";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const languageSheet = useSheet();
  const languageName = LANGUAGE_NAMES[getLanguage()];
  const panel = { backgroundColor: colors.card, paddingBottom: useSafeAreaInsets().bottom + 16 };
  return (
    <NavyGradient style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <Column grow style={styles.top}>
          <Touchable
            label={`${t("common.language")}, ${languageName}`}
            onPress={languageSheet.open}
            style={[styles.language, { backgroundColor: colors.headerFill }]}
          >
            <Globe size={17} color={colors.headerText} />
            <Text variant="caption" weight="semibold" color="headerText">
              {languageName}
            </Text>
          </Touchable>
          <Brand />
        </Column>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.panel}
          contentContainerStyle={[styles.panelContent, panel]}
        >
          <SignInForm />
        </ScrollView>
      </KeyboardAvoidingView>
      <LanguageSheet {...languageSheet.controls} />
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { paddingHorizontal: SCREEN_MARGIN, overflow: "hidden" },
  language: {
    alignSelf: "flex-end",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    borderRadius: SIZES.touchTarget / 2,
  },
  panel: { flexGrow: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  panelContent: { padding: 20, paddingTop: 24, gap: 14 },
});
