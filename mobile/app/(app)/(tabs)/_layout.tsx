import { Tabs } from "expo-router";
import type { ReactElement } from "react";

import { useMissedCallCount } from "@/features/calls/useMissedCallCount";
import { useHome } from "@/features/lines/useHome";
import { renderRestrictionGate } from "@/features/security/RestrictionGate";
import { TabBar } from "@/features/shell/TabBar";

export default function TabLayout(): ReactElement {
  const badgeCounts = { calls: useMissedCallCount(), more: useHome().data?.unreadMessageCount };
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderRestrictionGate}
      tabBar={(props) => <TabBar {...props} badgeCounts={badgeCounts} />}
    />
  );
}
