import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { buildGroupedRows, type GroupedRow } from "@/utils/groups";

import { Divider } from "./Card";
import { useBottomPadding } from "./Screen";
import { Text } from "./Text";

interface GroupedListProps<Item> {
  items: Item[];
  /** Consecutive items with the same title share a card. Must keep its identity. */
  getGroupTitle: (item: Item) => string;
  /** While it and `items` keep their identity, no row renders again. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** A virtualized list whose rows are drawn as one card per group. */
export function GroupedList<Item extends { id: string }>(
  props: GroupedListProps<Item>,
): ReactElement {
  const { items, getGroupTitle, renderItem } = props;
  const colors = useColors();
  const refreshProps = usePullToRefresh(props.onRefresh);
  const paddingBottom = useBottomPadding();
  const { language } = useTranslation().i18n;
  const rows = useMemo(
    () => buildGroupedRows(items, getGroupTitle),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- getGroupTitle reads the language
    [items, getGroupTitle, language],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: GroupedRow<Item> }): ReactElement => {
      if (row.type === "header") {
        return (
          <Text
            role="heading"
            variant="caption"
            weight="semibold"
            color="muted"
            style={styles.title}
          >
            {row.title}
          </Text>
        );
      }
      const corners = [row.isFirst && styles.firstRow, row.isLast && styles.lastRow];
      return (
        <View style={[styles.row, corners, { backgroundColor: colors.card }]}>
          {renderItem(row.item)}
          {!row.isLast && <Divider />}
        </View>
      );
    },
    [renderItem, colors],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.empty}
      onEndReached={props.onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: SCREEN_MARGIN, paddingBottom }}
      {...(props.onRefresh && refreshProps)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 8 },
  title: { paddingTop: 2, paddingBottom: 8 },
  row: { paddingHorizontal: SCREEN_MARGIN },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    marginBottom: 12,
  },
});
