import { useState } from "react";

import { useSheet } from "./useSheet";

interface ItemSheetState<Item> {
  /** Stays set while the sheet closes, so that its content does not vanish. */
  item: Item | undefined;
  open: (item: Item) => void;
  controls: ReturnType<typeof useSheet>["controls"];
}

/** A sheet about one item of a list. */
export function useItemSheet<Item>(): ItemSheetState<Item> {
  const sheet = useSheet();
  const [item, setItem] = useState<Item>();
  function openItem(selectedItem: Item): void {
    setItem(selectedItem);
    sheet.open();
  }
  return { item, open: openItem, controls: sheet.controls };
}
