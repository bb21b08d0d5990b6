import { router } from "expo-router";
import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Hero, TitleBar } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { LargeAmount, UNKNOWN_AMOUNT } from "@/components/LargeAmount";
import { Skeleton } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useHome } from "@/features/lines/useHome";
import { useBalanceMask } from "@/hooks/useBalanceMask";
import { useColors } from "@/hooks/useColors";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatLastUpdated } from "@/utils/dates";

function WalletBalance(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const home = useHome();
  const maskBalance = useBalanceMask();
  const isCached = !useIsOnline() || home.isRefetchError;
  if (home.isLoadingError) return <LargeAmount isOnHeader text={UNKNOWN_AMOUNT} />;
  if (!home.data) return <Skeleton width={200} height={68} isOnHeader />;
  const { balance, cashbackBalance } = home.data.wallet;
  const cashback = `${t("common.cashback")} ${maskBalance(formatMoney(cashbackBalance))}`;
  return (
    <Column gap={6}>
      <LargeAmount isOnHeader text={maskBalance(formatNumber(balance))} />
      {isCached ? (
        <Text variant="caption" color="headerMuted">
          {formatLastUpdated(home.dataUpdatedAt)}
        </Text>
      ) : (
        <Touchable
          label={cashback}
          onPress={() => router.push("/cashback")}
          style={styles.cashback}
        >
          <Text variant="caption" color="headerMuted">
            {cashback}
          </Text>
          <ChevronRight size={14} color={colors.headerMuted} />
        </Touchable>
      )}
    </Column>
  );
}

export function WalletHero(): ReactElement {
  const { t } = useTranslation();
  const tileProps = { tone: "header", isDisabled: !useIsOnline() } as const;
  const searchButton = (
    <IconButton
      icon={Search}
      label={t("wallet.search")}
      onPress={() => router.push("/providers")}
    />
  );
  return (
    <Hero>
      <TitleBar isRoot title={t("common.wallet")} actions={searchButton} />
      <WalletBalance />
      <ActionRow>
        <ActionTile
          {...tileProps}
          icon={Plus}
          label={t("wallet.addMoney")}
          onPress={() => router.push("/add-money")}
        />
        <ActionTile
          {...tileProps}
          icon={ArrowRightLeft}
          label={t("transfer.title")}
          onPress={() => router.push("/transfer")}
        />
        <ActionTile
          {...tileProps}
          icon={ArrowDownUp}
          label={t("wallet.move")}
          onPress={() => router.push("/move")}
        />
        <ActionTile
          {...tileProps}
          icon={CalendarSync}
          label={t("schedules.shortTitle")}
          onPress={() => router.push("/schedules")}
        />
      </ActionRow>
    </Hero>
  );
}

const styles = StyleSheet.create({
  cashback: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingVertical: 13,
    marginVertical: -13,
  },
});
