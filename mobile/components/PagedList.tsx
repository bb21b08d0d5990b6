import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";

import { GroupedList } from "./GroupedList";
import { ErrorNotice } from "./Notice";
import { QueryView } from "./QueryView";
import { ListSkeleton } from "./Skeleton";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  getGroupTitle: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A GroupedList over a cursor-paginated query, with its loading and error states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, empty, ...listProps } = props;
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderFooter(): ReactElement | undefined {
    if (query.isFetchingNextPage) return <ListSkeleton rowCount={1} />;
    if (query.isFetchNextPageError)
      return <ErrorNotice error={query.error} onRetry={loadNextPage} />;
    return undefined;
  }

  return (
    <GroupedList
      {...listProps}
      items={items}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      footer={renderFooter()}
      onRefresh={query.refetch}
      onEndReached={loadNextPage}
    />
  );
}
