import { useInfiniteQuery } from "@tanstack/react-query";
import Gift from "lucide-react-native/icons/gift";
import Sparkles from "lucide-react-native/icons/sparkles";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getListPointsEntriesQueryKey, listPointsEntries } from "@/api/generated/endpoints";
import type { PointsEntry } from "@/api/generated/endpoints.schemas";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { Badge } from "@/components/Badge";
import { Chip, ChipRow } from "@/components/Chip";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Column } from "@/components/Stack";
import { StateView } from "@/components/StateView";
import { Text } from "@/components/Text";
import { formatNumber } from "@/utils/amounts";
import { formatShortDate, toOperatorTime } from "@/utils/dates";

const FILTERS = ["all", "earned", "spent"] as const;
const KIND_STYLES = {
  earned: { icon: Sparkles, tone: "green" },
  spent: { icon: Gift, tone: "amber" },
  returned: { icon: Undo2, tone: "blue" },
} as const;

function getMonthTitle(entry: PointsEntry): string {
  const title = toOperatorTime(entry.createdAt).format("MMMM YYYY");
  return title.charAt(0).toUpperCase() + title.slice(1);
}

function EntryRow({ entry }: { entry: PointsEntry }): ReactElement {
  const { t } = useTranslation();
  const isCredit = entry.delta > 0;
  return (
    <ListRow
      leading={<IconTile {...KIND_STYLES[entry.kind]} />}
      title={entry.reason}
      subtitle={`${t(`points.kinds.${entry.kind}`)} · ${formatShortDate(entry.createdAt)}`}
      trailing={
        <Column align="flex-end" gap={2}>
          <Text weight="semibold" isTabular color={isCredit ? "green" : "text"}>
            {(isCredit ? "+" : "") + formatNumber(entry.delta)}
          </Text>
          {entry.isPending && <Badge tone="amber" label={t("points.pendingBadge")} />}
        </Column>
      }
    />
  );
}

export function PointsHistory({ msisdn }: { msisdn: string }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const kind = filter === "all" ? undefined : filter;
  const entries = useInfiniteQuery({
    queryKey: getListPointsEntriesQueryKey(msisdn, { kind }),
    queryFn: ({ pageParam }) => listPointsEntries(msisdn, { kind, cursor: pageParam }),
    ...CURSOR_PAGINATION_OPTIONS,
  });
  return (
    <PagedList
      query={entries}
      getGroupTitle={getMonthTitle}
      renderItem={(entry) => <EntryRow entry={entry} />}
      header={
        <>
          <ChipRow>
            {FILTERS.map((value) => (
              <Chip
                key={value}
                label={t(value === "all" ? "common.all" : `points.kinds.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
          <CachedDataNotice query={entries} />
        </>
      }
      empty={
        <StateView
          icon={Sparkles}
          tone="amber"
          title={t("points.emptyTitle")}
          message={t(filter === "spent" ? "points.emptySpent" : "points.emptyMessage")}
        />
      }
    />
  );
}
