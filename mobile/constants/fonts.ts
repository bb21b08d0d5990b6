import regularFont from "@/assets/fonts/Inter_400Regular.ttf";
import semiboldFont from "@/assets/fonts/Inter_600SemiBold.ttf";
import boldFont from "@/assets/fonts/Inter_700Bold.ttf";

import { FONT_FAMILIES } from "./theme";

/** Subsets of Inter; docs/performance.md has the command that builds them. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: regularFont,
  [FONT_FAMILIES.semibold]: semiboldFont,
  [FONT_FAMILIES.bold]: boldFont,
};
