import { useQuery } from "@tanstack/react-query";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Inbox from "lucide-react-native/icons/inbox";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { getUsage } from "@/api/generated/endpoints";
import type { UsageRecord } from "@/api/generated/endpoints.schemas";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { ListCard } from "@/components/Card";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { GroupedList } from "@/components/GroupedList";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StateView } from "@/components/StateView";
import { describeLine } from "@/features/lines/lineNames";
import { storedActiveMsisdn, useHome } from "@/features/lines/useHome";
import { useSheet } from "@/hooks/useSheet";
import { useStoredValue } from "@/hooks/useStoredValue";
import { formatDay } from "@/utils/dates";

import { RangeSheet } from "./RangeSheet";
import { buildRangeParams, formatRange, type UsageRange } from "./usageRange";
import { UsageRow } from "./UsageRow";
import { UsageSummary } from "./UsageSummary";

const FILTERS = ["all", "call", "sms", "data"] as const;

function getDayTitle(record: UsageRecord): string {
  return formatDay(record.at);
}

export function UsageScreen(): ReactElement {
  const { t } = useTranslation();
  const line = useHome().data?.line;
  const msisdn = useStoredValue(storedActiveMsisdn) ?? undefined;
  const rangeSheet = useSheet();
  const [range, setRange] = useState<UsageRange>({});
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  // Call records are private and can be many, so the phone does not store them.
  const usage = useQuery({
    queryKey: ["usage", msisdn, range],
    queryFn: () => getUsage({ msisdn, ...buildRangeParams(range) }),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const { data } = usage;
  const records = useMemo(
    () => data?.items.filter((record) => filter === "all" || record.type === filter) ?? [],
    [data, filter],
  );

  return (
    <Screen>
      <Header title={t("usage.title")} subtitle={line && describeLine(line)}>
        <SegmentedControl
          isOnHeader
          options={FILTERS.map((value) => ({
            value,
            label: t(value === "all" ? "common.all" : `usage.types.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Header>
      <GroupedList
        items={records}
        getGroupTitle={getDayTitle}
        renderItem={(record) => <UsageRow record={record} />}
        onRefresh={usage.refetch}
        header={
          <>
            <CachedDataNotice query={usage} />
            <ListCard>
              <ListRow
                leading={<IconTile icon={CalendarRange} tone="violet" />}
                title={t("usage.period")}
                subtitle={data && formatRange(data)}
                onPress={rangeSheet.open}
              />
            </ListCard>
            {data && <UsageSummary usage={data} />}
          </>
        }
        empty={
          <QueryView query={usage}>
            {() => (
              <StateView
                icon={Inbox}
                title={t("usage.emptyTitle")}
                message={t("usage.emptyMessage")}
              />
            )}
          </QueryView>
        }
      />
      <RangeSheet {...rangeSheet.controls} range={range} onApply={setRange} />
    </Screen>
  );
}
