import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the space that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...rest }: StackProps): ReactElement {
  const layout = { gap, alignItems: align, justifyContent: justify, flex: grow ? 1 : undefined };
  return <View style={[layout, style]} {...rest} />;
}

export function Row({ align = "center", style, ...rest }: StackProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: "row" }, style]} {...rest} />;
}
