import { useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { getListCallsQueryKey, listCalls, useMarkCallsSeen } from "@/api/generated/endpoints";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { Chip, ChipRow } from "@/components/Chip";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { PagedList } from "@/components/PagedList";
import { StateView } from "@/components/StateView";
import type { Action } from "@/components/TextLink";
import { useNameLookup } from "@/features/contacts/useContacts";
import { formatDay } from "@/utils/dates";

import { uploadPendingCalls } from "./cellular";
import { RecentRow } from "./RecentRow";
import { type CallGroup, groupCalls, refreshMissedCount } from "./recents";
import type { Dialer } from "./useDialer";
import { useMissedCallCount } from "./useMissedCallCount";

const FILTERS = [
  { labelKey: "common.all", params: {} },
  { labelKey: "calls.missed", params: { direction: "missed" } },
  { labelKey: "calls.types.cellular", params: { type: "cellular" } },
  { labelKey: "calls.types.internet", params: { type: "internet" } },
] as const;

const getDayTitle = (group: CallGroup): string => formatDay(group.startedAt);

/** Clears the missed badge while the loaded list is on screen. */
function useMissedCallsReset(isLoaded: boolean): void {
  const { mutate: markSeen } = useMarkCallsSeen({ mutation: { onSuccess: refreshMissedCount } });
  const missedCount = useMissedCallCount();
  const isVisible = useIsFocused() && isLoaded;
  useEffect(() => {
    if (isVisible && missedCount > 0) markSeen();
  }, [isVisible, missedCount, markSeen]);
}

interface RecentsSectionProps {
  dialer: Dialer;
  emptyAction: Action;
  onOpenDetails: (group: CallGroup) => void;
}

export function RecentsSection(props: RecentsSectionProps): ReactElement {
  const { t } = useTranslation();
  const getName = useNameLookup();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const recents = useInfiniteQuery({
    queryKey: getListCallsQueryKey(filter.params),
    queryFn: async ({ pageParam }) => {
      await uploadPendingCalls();
      return listCalls({ ...filter.params, cursor: pageParam });
    },
    select: (data) => ({
      ...data,
      pages: [{ items: groupCalls(data.pages.flatMap((page) => page.items)) }],
    }),
    ...CURSOR_PAGINATION_OPTIONS,
  });
  useMissedCallsReset(recents.isSuccess && !recents.isFetching);

  const header = (
    <>
      <ChipRow>
        {FILTERS.map((option) => (
          <Chip
            key={option.labelKey}
            label={t(option.labelKey)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <CachedDataNotice query={recents} />
    </>
  );
  return (
    <PagedList
      query={recents}
      getGroupTitle={getDayTitle}
      renderItem={(group) => (
        <RecentRow
          group={group}
          name={getName(group.number)}
          onCall={() => props.dialer.placeCall(group.number, group.type, group.type === "internet")}
          onOpenDetails={() => props.onOpenDetails(group)}
        />
      )}
      header={header}
      empty={
        <StateView
          icon={Phone}
          title={t("calls.emptyTitle")}
          message={t("calls.emptyMessage")}
          action={props.emptyAction}
        />
      }
    />
  );
}
