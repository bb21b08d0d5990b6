export type GroupedRow<Item> =
  | { type: "header"; key: string; title: string }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens consecutive items with the same title into header and item rows. */
export function buildGroupedRows<Item extends { id: string }>(
  items: Item[],
  getTitle: (item: Item) => string,
): GroupedRow<Item>[] {
  const titles = items.map(getTitle);
  return items.flatMap((item, index): GroupedRow<Item>[] => {
    const title = titles[index] ?? "";
    const isFirst = title !== titles[index - 1];
    const isLast = title !== titles[index + 1];
    const row = { type: "item" as const, key: item.id, item, isFirst, isLast };
    return isFirst && title ? [{ type: "header", key: `header:${item.id}`, title }, row] : [row];
  });
}
