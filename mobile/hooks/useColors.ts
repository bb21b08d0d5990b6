import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { COLOR_SCHEMES, type Colors } from "@/constants/theme";
import { storedAppearance } from "@/context/preferences";
import { storageStore } from "@/utils/storage";

function subscribeToColors(notify: () => void): () => void {
  const appearanceSubscription = Appearance.addChangeListener(notify);
  const unsubscribeFromStorage = storageStore.subscribe(notify);
  return () => {
    appearanceSubscription.remove();
    unsubscribeFromStorage();
  };
}

function getColors(): Colors {
  const appearance = storedAppearance.get();
  if (appearance !== "system") return COLOR_SCHEMES[appearance];
  return Appearance.getColorScheme() === "dark" ? COLOR_SCHEMES.dark : COLOR_SCHEMES.light;
}

export function useColors(): Colors {
  return useSyncExternalStore(subscribeToColors, getColors);
}
