import { useColorScheme } from "react-native";

import { COLOR_SCHEMES, type Colors } from "@/constants/theme";
import { storedAppearance } from "@/context/preferences";

import { useStoredValue } from "./useStoredValue";

export function useColors(): Colors {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const appearance = useStoredValue(storedAppearance);
  return COLOR_SCHEMES[appearance === "system" ? systemScheme : appearance];
}
