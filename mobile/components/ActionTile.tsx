import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CountBadge } from "./Badge";
import { IconTile, type TileTone } from "./IconTile";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ActionTileProps {
  icon: LucideIcon;
  tone: TileTone;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  badgeCount?: number;
}

/** An icon with its label below. Tiles share the width of an ActionRow. */
export function ActionTile(props: ActionTileProps): ReactElement {
  const { icon, tone, label, onPress, isDisabled, badgeCount = 0 } = props;
  const isOnHeader = tone === "header";
  return (
    <Touchable
      label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.tile, isDisabled && { opacity: isOnHeader ? 0.4 : 0.65 }]}
    >
      <View>
        <IconTile icon={icon} tone={isDisabled && !isOnHeader ? "neutral" : tone} size={52} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="small"
        weight="semibold"
        align="center"
        color={isOnHeader ? "headerText" : "text"}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ActionRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row align="flex-start" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -10 },
  tile: { flex: 1, alignItems: "center", gap: 6 },
  badge: { position: "absolute", top: -5, right: -5 },
});
