import { storedAreBalancesHidden } from "@/context/preferences";

import { useStoredValue } from "./useStoredValue";

/** Returns a function that replaces a balance's text with dots while balances are hidden. */
export function useBalanceMask(): (text: string) => string {
  const areBalancesHidden = useStoredValue(storedAreBalancesHidden);
  return (text) => (areBalancesHidden ? "••••" : text);
}
