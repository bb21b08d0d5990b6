import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CHART_COLORS, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { Button, type ButtonProps } from "./Button";
import { Column } from "./Stack";
import { Text } from "./Text";
import type { Action } from "./TextLink";

interface StateViewProps {
  icon: LucideIcon;
  tone?: Exclude<Tone, "neutral">;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: Action;
}

/** An empty, error or permission state: what happened, and what to do next. A screen reader announces it. */
export function StateView(props: StateViewProps): ReactElement {
  const { icon: Icon, tone = "blue", title, message, action, secondaryAction } = props;
  const colors = useColors();
  const scale = useIsShortScreen() ? 0.5 : 1;
  useAnnouncement([title, message].filter(Boolean).join(". "));
  return (
    <Column gap={10} justify="center" style={[styles.container, { paddingVertical: 28 * scale }]}>
      <View
        style={[styles.halo, { padding: 16 * scale, backgroundColor: `${CHART_COLORS[tone]}1F` }]}
      >
        <View
          style={[styles.circle, { padding: 26 * scale, backgroundColor: colors[`${tone}Tint`] }]}
        >
          <Icon size={40} color={colors[tone]} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="link" {...secondaryAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 16 },
  halo: { alignSelf: "center", marginBottom: 10, borderRadius: 64 },
  circle: { borderRadius: 48 },
  action: { marginTop: 12 },
});
