import { Tabs } from "expo-router";
import type { ReactElement } from "react";

import { TabBar } from "@/features/shell/TabBar";

export default function TabLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
