import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { playTapHaptic } from "@/utils/haptics";
import { DIAL_KEYS } from "@/utils/keyTones";

import { CYRILLIC_KEY_LETTERS, LATIN_KEY_LETTERS } from "./dialInput";

export const DIAL_PAD_WIDTH = 288;
const KEY_ROWS = [0, 3, 6, 9].map((start) => DIAL_KEYS.slice(start, start + 3));

interface DialPadProps {
  onKey: (key: string) => void;
  /** On the call screen: navy, and without letters or "+". */
  isInCall?: boolean;
}

export const DialPad = memo(function DialPad({ onKey, isInCall }: DialPadProps): ReactElement {
  const { i18n } = useTranslation();
  const colors = useColors();
  const isShort = useIsShortScreen();
  const letters = i18n.language === "en" ? LATIN_KEY_LETTERS : CYRILLIC_KEY_LETTERS;
  const surface = {
    height: isShort ? SIZES.touchTarget : 60,
    backgroundColor: isInCall ? colors.headerFill : colors.card,
  };

  function pressKey(key: string): void {
    playTapHaptic();
    onKey(key);
  }

  const renderKey = (key: string): ReactElement => (
    <Touchable
      key={key}
      label={key}
      onPress={() => pressKey(key)}
      onLongPress={key === "0" && !isInCall ? () => pressKey("+") : undefined}
      style={[styles.key, surface]}
    >
      <Text
        weight="semibold"
        color={isInCall ? "headerText" : "text"}
        allowFontScaling={false}
        style={isShort ? styles.shortDigit : styles.digit}
      >
        {key}
      </Text>
      {!isInCall && (
        <Text weight="semibold" color="muted" allowFontScaling={false} style={styles.letters}>
          {key === "0" ? "+" : letters[key]?.toUpperCase()}
        </Text>
      )}
    </Touchable>
  );

  return (
    <Column gap={isShort ? 5 : 10} style={styles.pad}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys[0]} gap={isShort ? 10 : 22}>
          {keys.map(renderKey)}
        </Row>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  pad: { width: "100%", maxWidth: DIAL_PAD_WIDTH, alignSelf: "center" },
  key: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 16 },
  digit: { fontSize: 28, lineHeight: 33 },
  shortDigit: { fontSize: 22, lineHeight: 26 },
  letters: { fontSize: 10, lineHeight: 12, height: 12, letterSpacing: 1.2 },
});
