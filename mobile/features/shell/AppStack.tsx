import { Stack } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

import { useColors } from "@/hooks/useColors";

export function AppStack({ children }: PropsWithChildren): ReactElement {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
