import { getStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Delete from "lucide-react-native/icons/delete";
import Phone from "lucide-react-native/icons/phone";
import Settings from "lucide-react-native/icons/settings";
import Signal from "lucide-react-native/icons/signal";
import Wifi from "lucide-react-native/icons/wifi";
import { memo, type ReactElement, useCallback, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { z } from "zod/v3";

import { IconButton } from "@/components/IconButton";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SCREEN_MARGIN, SIZES } from "@/constants/theme";
import { normalizeNumber } from "@/features/contacts/numbers";
import { useColors } from "@/hooks/useColors";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useStoredValue } from "@/hooks/useStoredValue";
import { defineStoredValue } from "@/utils/storage";
import { showErrorToast } from "@/utils/toasts";

import { convertToKeys, formatKeys, MAX_KEY_COUNT } from "./dialInput";
import { DIAL_PAD_WIDTH, DialPad } from "./DialPad";
import { KeypadMatches } from "./KeypadMatches";
import { RoundButton } from "./RoundButton";
import type { Dialer } from "./useDialer";

const LARGE_TEXT_KEY_COUNT = 10;

const storedCallType = defineStoredValue({
  scope: "account",
  name: "callType",
  schema: z.enum(["cellular", "internet"]),
  defaultValue: "cellular",
});

const CallTypeSelector = memo(function CallTypeSelector(props: {
  callType: "cellular" | "internet";
}) {
  const { callType } = props;
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={[
        { value: "cellular", label: t("calls.types.cellular"), icon: Signal },
        { value: "internet", label: t("calls.types.internet"), icon: Wifi },
      ]}
      value={callType}
      onChange={(type) => void storedCallType.set(type)}
    />
  );
});

const PasteButton = memo(function PasteButton({ onPaste }: { onPaste: (keys: string) => void }) {
  const { t } = useTranslation();

  async function pasteNumber(): Promise<void> {
    const number = normalizeNumber(await getStringAsync());
    if (/\d/.test(number) && number.length <= MAX_KEY_COUNT) onPaste(convertToKeys(number));
    else showErrorToast(t("calls.pasteError"));
  }

  return (
    <IconButton
      icon={ClipboardPaste}
      color="muted"
      label={t("calls.paste")}
      onPress={() => void pasteNumber()}
    />
  );
});

interface DeleteButtonProps {
  isDisabled: boolean;
  onDelete: () => void;
  onClear: () => void;
}

const DeleteButton = memo(function DeleteButton(props: DeleteButtonProps) {
  const { isDisabled, onDelete, onClear } = props;
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Touchable
      label={t("common.delete")}
      disabled={isDisabled}
      onPress={onDelete}
      onLongPress={onClear}
      style={styles.deleteButton}
    >
      <Delete size={24} color={isDisabled ? colors.fieldBorder : colors.muted} />
    </Touchable>
  );
});

export function KeypadSection({ dialer }: { dialer: Dialer }): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const callType = useStoredValue(storedCallType);
  const [keys, setKeys] = useState("");
  const deferredKeys = useDeferredValue(keys);

  const appendKey = useCallback((key: string) => {
    setKeys((typed) => (key === "+" && typed ? typed : (typed + key).slice(0, MAX_KEY_COUNT)));
  }, []);
  const deleteKey = useCallback(() => setKeys((typed) => typed.slice(0, -1)), []);
  const clearKeys = useCallback(() => setKeys(""), []);

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingVertical: isShort ? 6 : 12 }]}>
      <KeypadMatches keys={deferredKeys} onChoose={setKeys} />
      <Column gap={isShort ? 6 : 12} style={styles.controls}>
        <Column justify="center" style={{ minHeight: isShort ? 40 : 52 }}>
          {keys ? (
            <Text
              variant="heading"
              align="center"
              isTabular
              maxFontSizeMultiplier={1.1}
              style={keys.length <= LARGE_TEXT_KEY_COUNT && styles.largeNumber}
            >
              {formatKeys(keys)}
            </Text>
          ) : (
            <Text color="muted" align="center">
              {t("calls.keypadHint")}
            </Text>
          )}
        </Column>
        <DialPad onKey={appendKey} />
        <CallTypeSelector callType={callType} />
        <Row justify="space-between" style={styles.actions}>
          <PasteButton onPaste={setKeys} />
          <RoundButton
            icon={Phone}
            tone="accept"
            size={isShort ? 52 : 68}
            label={t("calls.call")}
            isLabelHidden
            isDisabled={!/\d/.test(keys)}
            onPress={() => dialer.placeCall(normalizeNumber(keys), callType)}
          />
          <DeleteButton isDisabled={!keys} onDelete={deleteKey} onClear={clearKeys} />
        </Row>
      </Column>
      {!keys && (
        <Column style={styles.settings}>
          <IconButton
            icon={Settings}
            color="muted"
            label={t("calls.settings.title")}
            onPress={() => router.push("/calls/settings")}
          />
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  controls: { width: "100%", maxWidth: DIAL_PAD_WIDTH, alignSelf: "center" },
  largeNumber: { fontSize: 32, lineHeight: 40, letterSpacing: 0 },
  actions: { paddingHorizontal: 20 },
  deleteButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  settings: { position: "absolute", top: 6, right: 8 },
});
