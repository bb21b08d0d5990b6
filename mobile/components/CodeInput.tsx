import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, use } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { IsInSheetContext } from "./Sheet";
import { Row } from "./Stack";
import { Text } from "./Text";

const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChange: (code: string) => void;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete: (code: string) => void;
  /** A PIN: drawn as dots, and never autofilled. */
  isSecret?: boolean;
  isDisabled?: boolean;
}

/** One input, drawn as six cells. */
export function CodeInput(props: CodeInputProps): ReactElement {
  const { label, value, onChange, onComplete, isSecret, isDisabled } = props;
  const colors = useColors();
  const isInSheet = use(IsInSheetContext);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  const cellColor = isInSheet ? colors.background : colors.card;

  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete(code);
  }

  return (
    <View>
      <Row aria-hidden gap={8}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isCurrent = index === value.length && !isDisabled;
          const cellColors = {
            backgroundColor: isDisabled ? colors.fill : cellColor,
            borderColor: isCurrent ? colors.primary : colors.fieldBorder,
            boxShadow: isCurrent ? `0 0 0 3px ${colors.primary}2E` : undefined,
          };
          return (
            <View key={index} style={[styles.cell, cellColors]}>
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {isSecret && value[index] ? "•" : value[index]}
              </Text>
            </View>
          );
        })}
      </Row>
      <Input
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        editable={!isDisabled}
        secureTextEntry={isSecret}
        autoComplete={isSecret ? "off" : "one-time-code"}
        keyboardType="number-pad"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { position: "absolute", inset: 0, opacity: 0.02, color: "transparent" },
});
