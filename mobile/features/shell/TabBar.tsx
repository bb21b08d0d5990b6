import type { BottomTabBarProps } from "expo-router/js-tabs";
import ChartPie from "lucide-react-native/icons/chart-pie";
import House from "lucide-react-native/icons/house";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Phone from "lucide-react-native/icons/phone";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CountBadge } from "@/components/Badge";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useColors } from "@/hooks/useColors";

const TABS = [
  { name: "index", icon: House },
  { name: "wallet", icon: Wallet },
  { name: "calls", icon: Phone },
  { name: "history", icon: ChartPie },
  { name: "more", icon: LayoutGrid },
] as const;

interface TabBarProps extends BottomTabBarProps {
  badgeCounts?: Partial<Record<(typeof TABS)[number]["name"], number>>;
}

export function TabBar({ state, navigation, badgeCounts }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 8);
  const surface = { paddingBottom, backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Row role="tablist" style={[styles.bar, surface]}>
      {TABS.map(({ name, icon: Icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const label = t(`shell.tabs.${name}`);
        const badgeCount = badgeCounts?.[name] ?? 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.amberTint : colors.card },
              ]}
            >
              <Icon size={22} color={isSelected ? colors.amber : colors.muted} />
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <Text
              variant="small"
              weight={isSelected ? "bold" : "regular"}
              color={isSelected ? "text" : "muted"}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 8, paddingHorizontal: 4, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2 },
  pill: { paddingHorizontal: 16, paddingVertical: 4, borderRadius: 15 },
  badge: { position: "absolute", top: -3, right: 4 },
});
