import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/api/errors";
import { useListRewards } from "@/api/generated/endpoints";
import type { Line, Reward } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { CachedDataNotice, ConnectionBanner } from "@/components/ConnectionBanner";
import { DetailRow } from "@/components/DetailRow";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { StateView } from "@/components/StateView";
import { CARD_GAP } from "@/constants/theme";
import { useConfirmedRequest } from "@/hooks/useConfirmedRequest";
import { useIsOnline } from "@/hooks/useIsOnline";
import { playSuccessHaptic } from "@/utils/haptics";
import { i18n } from "@/utils/i18n";
import { formatMsisdn } from "@/utils/phoneNumbers";
import { showSuccessToast } from "@/utils/toasts";

import { formatPoints } from "./formatPoints";
import { RewardCard } from "./RewardCard";
import { submitExchange } from "./submitExchange";

async function exchangeReward(msisdn: string, reward: Reward): Promise<void> {
  const { status } = await submitExchange(msisdn, reward);
  if (status === "failed") throw new ApiError("exchange_failed", i18n.t("points.failed"));
  playSuccessHaptic();
  showSuccessToast(i18n.t(`points.${status}`, { name: reward.name }));
}

export function RewardCatalogue({ line, balance }: { line: Line; balance: number }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rewards = useListRewards();
  // The catalogue refreshes after a refusal, and the confirmation must follow its price.
  const findCurrentReward = (reward: Reward): Reward =>
    rewards.data?.items.find((item) => item.id === reward.id) ?? reward;
  const exchange = useConfirmedRequest((reward: Reward) =>
    exchangeReward(line.msisdn, findCurrentReward(reward)),
  );
  const selectedReward = exchange.item && findCurrentReward(exchange.item);

  function renderGrid(items: Reward[]): ReactElement[] {
    return Array.from({ length: Math.ceil(items.length / 2) }, (_, rowIndex) => {
      const rowItems = items.slice(rowIndex * 2, rowIndex * 2 + 2);
      return (
        <Row key={rowIndex} gap={CARD_GAP} align="stretch">
          {rowItems.map((reward) => (
            <RewardCard
              key={reward.id}
              reward={reward}
              balance={balance}
              onExchange={() => exchange.open(reward)}
            />
          ))}
          {rowItems.length === 1 && <Column grow />}
        </Row>
      );
    });
  }

  return (
    <ScrollScreen onRefresh={refreshAccountData}>
      <CachedDataNotice query={rewards} />
      <QueryView query={rewards}>
        {({ items }) =>
          items.length > 0 ? (
            renderGrid(items)
          ) : (
            <StateView
              icon={Gift}
              title={t("points.noRewardsTitle")}
              message={t("points.noRewardsMessage")}
            />
          )
        }
      </QueryView>
      {selectedReward && (
        <ConfirmSheet
          {...exchange.sheetProps}
          title={t("points.confirmTitle", { name: selectedReward.name })}
          message={t("points.confirmMessage")}
          action={{
            ...exchange.actionProps,
            isDisabled: !isOnline,
            label: t("points.confirmAction", { points: formatPoints(selectedReward.costPoints) }),
          }}
        >
          <Card isInset>
            <DetailRow label={t("usage.line")} value={formatMsisdn(line.msisdn)} />
            <DetailRow
              label={t("points.validity")}
              value={t("points.days", { count: selectedReward.validityDays })}
            />
            <DetailRow label={t("points.balance")} value={formatPoints(balance)} />
          </Card>
          <ConnectionBanner />
        </ConfirmSheet>
      )}
    </ScrollScreen>
  );
}
