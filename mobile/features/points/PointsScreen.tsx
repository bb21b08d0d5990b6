import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Points } from "@/api/generated/endpoints.schemas";
import { Hero, TitleBar } from "@/components/Header";
import { QueryView } from "@/components/QueryView";
import { Screen, ScrollScreen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { describeLine } from "@/features/lines/lineNames";
import { useHome } from "@/features/lines/useHome";
import { formatNumber } from "@/utils/amounts";

import { PointsHistory } from "./PointsHistory";
import { RewardCatalogue } from "./RewardCatalogue";

const TABS = ["rewards", "history"] as const;

function PointsBalance({ points }: { points: Points | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!points) {
    return (
      <Column align="center">
        <Skeleton width={130} height={62} isOnHeader />
      </Column>
    );
  }
  return (
    <Column accessible align="center">
      <Text variant="display" color="primary">
        {formatNumber(points.balance)}
      </Text>
      {points.earnedThisMonth > 0 && (
        <Text variant="caption" color="headerMuted" maxFontSizeMultiplier={1.4}>
          {t("points.thisMonth", { points: formatNumber(points.earnedThisMonth) })}
        </Text>
      )}
    </Column>
  );
}

/** The active line's points. A notification names its own line in `msisdn`. */
export function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome(useLocalSearchParams<{ msisdn?: string }>().msisdn);
  const [tab, setTab] = useState<(typeof TABS)[number]>("rewards");

  function renderContent(): ReactElement {
    if (!home.data) {
      return (
        <ScrollScreen>
          <QueryView query={home}>{() => null}</QueryView>
        </ScrollScreen>
      );
    }
    const { line, points } = home.data;
    if (tab === "history") return <PointsHistory msisdn={line.msisdn} />;
    return <RewardCatalogue key={line.msisdn} line={line} balance={points.balance} />;
  }

  return (
    <Screen>
      <Hero>
        <TitleBar title={t("points.title")} subtitle={home.data && describeLine(home.data.line)} />
        <PointsBalance points={home.data?.points} />
        <SegmentedControl
          isOnHeader
          options={TABS.map((value) => ({ value, label: t(`points.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Hero>
      {renderContent()}
    </Screen>
  );
}
