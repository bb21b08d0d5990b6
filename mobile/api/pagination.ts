/** The options that every cursor-paginated `useInfiniteQuery` shares. */
export const CURSOR_PAGINATION_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
};
