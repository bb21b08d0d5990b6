import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, use, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { FONT_FAMILIES, RADII, SIZES } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";

import { IsInSheetContext } from "./Sheet";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder and icon say what it is, such as a search. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isLarge?: boolean;
}

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, error, leading, trailing, isLarge, ...inputProps } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = use(IsInSheetContext);
  const Input = isInSheet ? BottomSheetTextInput : TextInput;
  useAnnouncement(error);

  const restingBorderColor = isFocused ? colors.primary : colors.fieldBorder;
  const frame = {
    backgroundColor: isInSheet ? colors.background : colors.card,
    borderColor: error ? colors.red : restingBorderColor,
    boxShadow: isFocused && !error ? `0 0 0 3px ${colors.primary}2E` : undefined,
  };
  return (
    <Column gap={6}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <Row gap={10} style={[styles.frame, frame]}>
        {leading}
        <Input
          aria-label={label}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={1.6}
          autoCorrect={false}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, isLarge && styles.largeInput, { color: colors.text }, props.style]}
        />
        {trailing}
      </Row>
      {error ? (
        <Text variant="caption" color="red">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 16, borderWidth: 1, borderRadius: RADII.card },
  input: {
    flex: 1,
    minHeight: SIZES.field - 2,
    padding: 0,
    fontSize: 17,
    fontFamily: FONT_FAMILIES.regular,
  },
  largeInput: { minHeight: 66, fontSize: 24, fontFamily: FONT_FAMILIES.bold },
});
