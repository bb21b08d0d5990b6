import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Button, type ButtonProps } from "./Button";
import { Column } from "./Stack";
import { Text } from "./Text";
import type { Action } from "./TextLink";

interface StateViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: Action;
}

/** An empty, error or permission state: what happened, and what to do next. */
export function StateView(props: StateViewProps): ReactElement {
  const { icon: Icon, tone = "blue", title, message, action, secondaryAction } = props;
  const colors = useColors();
  return (
    <Column gap={10} justify="center" style={styles.container}>
      <View style={[styles.halo, { backgroundColor: `${colors[tone]}14` }]}>
        <View style={[styles.circle, { backgroundColor: colors[`${tone}Tint`] }]}>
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
  container: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 28 },
  halo: { alignSelf: "center", padding: 16, marginBottom: 10, borderRadius: 64 },
  circle: { padding: 26, borderRadius: 48 },
  action: { marginTop: 12 },
});
