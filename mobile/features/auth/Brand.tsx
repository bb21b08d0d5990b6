import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Logo } from "@/components/Logo";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";

const MIN_LEGIBLE_SCALE = 0.5;

/** The logo, name and tagline, scaled down to the height that the form and the keyboard leave. */
export function Brand(): ReactElement {
  const { t } = useTranslation();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scale = contentHeight > availableHeight ? availableHeight / contentHeight : 1;
  return (
    <Column
      grow
      justify="center"
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <Column
        align="center"
        gap={12}
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={[
          styles.content,
          { opacity: scale < MIN_LEGIBLE_SCALE ? 0 : 1, transform: [{ scale }] },
        ]}
      >
        <Logo size={88} />
        <Text variant="display" color="headerText">
          Navo
        </Text>
        <Text color="headerMuted" align="center">
          {t("auth.tagline")}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 20, pointerEvents: "none" } });
