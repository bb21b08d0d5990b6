import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SIZES } from "@/constants/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Action {
  label: string;
  onPress: () => void;
}

/** A text action beside other content. Its touch target extends past the line that it sits in. */
export function TextLink({
  label,
  onPress,
  isDisabled,
}: Action & { isDisabled?: boolean }): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.link}>
      <Text
        weight="semibold"
        color={isDisabled ? "muted" : "blue"}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    marginVertical: -12,
    marginHorizontal: -12,
    paddingHorizontal: 12,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontSize: 14 },
});
