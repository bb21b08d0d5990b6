import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/constants/theme";

import { Row } from "./Stack";
import { Text } from "./Text";

export interface Detail {
  label: string;
  value: string;
  color?: ColorName;
}

/** A value that does not fit beside its label moves under it. */
export function DetailRow({ label, value, color }: Detail): ReactElement {
  return (
    <Row accessible align="flex-start" style={styles.row}>
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text weight="semibold" color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", columnGap: 12 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
