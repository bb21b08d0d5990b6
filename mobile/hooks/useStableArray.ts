import { useState } from "react";
import { shallow } from "zustand/shallow";

/** Returns the previous array for as long as `items` holds the same elements. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  if (shallow(stableItems, items)) return stableItems;
  setStableItems(items);
  return items;
}
