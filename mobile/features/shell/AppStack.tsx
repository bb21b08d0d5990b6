import { Stack } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { useColors } from "@/hooks/useColors";

type AppStackProps = Pick<ComponentProps<typeof Stack>, "children" | "screenLayout">;

export function AppStack(props: AppStackProps): ReactElement {
  const contentStyle = { backgroundColor: useColors().background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }} {...props} />;
}
