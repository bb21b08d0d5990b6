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

export function DetailRow({ label, value, color }: Detail): ReactElement {
  return (
    <Row accessible gap={12} align="flex-start" justify="space-between">
      <Text color="muted" style={styles.text}>
        {label}
      </Text>
      <Text weight="semibold" color={color} align="right" style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
