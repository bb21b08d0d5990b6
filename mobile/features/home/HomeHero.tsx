import { type Href, router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Home } from "@/api/generated/endpoints.schemas";
import { Hero } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { LargeAmount, UNKNOWN_AMOUNT } from "@/components/LargeAmount";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII } from "@/constants/theme";
import { storedAreBalancesHidden } from "@/context/preferences";
import { useBalanceMask } from "@/hooks/useBalanceMask";
import { useColors } from "@/hooks/useColors";
import { useStoredValue } from "@/hooks/useStoredValue";
import { formatNumber } from "@/utils/amounts";
import { formatShortDate } from "@/utils/dates";

import { LineSelector } from "./LineSelector";

interface BalanceTileProps {
  label: string;
  /** Undefined while it loads. */
  text: string | undefined;
  href: Href;
}

function BalanceTile({ label, text = "", href }: BalanceTileProps): ReactElement {
  return (
    <Touchable
      label={`${label} ${text}`}
      onPress={() => router.navigate(href)}
      style={[styles.tile, { backgroundColor: useColors().headerFill }]}
    >
      <Text variant="small" color="headerMuted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {text ? (
        <Text
          weight="bold"
          color="headerText"
          maxFontSizeMultiplier={1.25}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </Text>
      ) : (
        <Skeleton width="70%" height={20} isOnHeader />
      )}
    </Touchable>
  );
}

interface HomeHeroProps {
  home: Home | undefined;
  hasFailed: boolean;
}

export function HomeHero({ home, hasFailed }: HomeHeroProps): ReactElement {
  const { t } = useTranslation();
  const maskBalance = useBalanceMask();
  const areBalancesHidden = useStoredValue(storedAreBalancesHidden);
  const nextFee = home?.line.nextFee;
  const unreadCount = home?.unreadNotificationCount;

  function formatBalance(value: string | number | undefined): string | undefined {
    if (value !== undefined) return maskBalance(formatNumber(value));
    return hasFailed ? UNKNOWN_AMOUNT : undefined;
  }

  const phoneBalance = formatBalance(home?.line.phoneBalance);
  return (
    <Hero>
      <Row gap={8}>
        <LineSelector line={home?.line} />
        <IconButton
          icon={areBalancesHidden ? EyeOff : Eye}
          label={t(areBalancesHidden ? "home.showBalances" : "home.hideBalances")}
          onPress={() => void storedAreBalancesHidden.set(!areBalancesHidden)}
        />
        <IconButton
          icon={Bell}
          label={
            unreadCount ? t("home.unreadNotifications", { unreadCount }) : t("notifications.title")
          }
          hasDot={!!unreadCount}
          onPress={() => router.push("/notifications")}
        />
      </Row>
      <Row gap={8} align="flex-end" justify="space-between" style={styles.phoneBalance}>
        <Column accessible>
          <Text variant="caption" color="headerMuted">
            {t("common.phoneBalance")}
          </Text>
          {phoneBalance ? (
            <LargeAmount isOnHeader text={phoneBalance} />
          ) : (
            <Skeleton width={150} height={44} isOnHeader />
          )}
        </Column>
        {nextFee && (
          <Text
            variant="small"
            color="headerMuted"
            align="right"
            maxFontSizeMultiplier={1.4}
            style={styles.nextFee}
          >
            {t("home.nextFee", { amount: formatNumber(nextFee.amount) })}
            {"\n"}
            {t("home.nextFeeDate", { date: formatShortDate(nextFee.dueOn) })}
          </Text>
        )}
      </Row>
      <Row gap={8} align="stretch">
        <BalanceTile
          label={t("common.wallet")}
          text={formatBalance(home?.wallet.balance)}
          href="/wallet"
        />
        <BalanceTile
          label={t("common.cashback")}
          text={formatBalance(home?.wallet.cashbackBalance)}
          href="/cashback"
        />
        <BalanceTile
          label={t("points.title")}
          text={formatBalance(home?.points.balance)}
          href="/points"
        />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  phoneBalance: { marginVertical: 4, flexWrap: "wrap" },
  nextFee: { flexGrow: 1, paddingBottom: 4 },
  tile: { flex: 1, gap: 1, paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADII.tile },
});
