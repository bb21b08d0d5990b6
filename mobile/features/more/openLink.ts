import * as Linking from "expo-linking";

import { i18n } from "@/utils/i18n";
import { showErrorToast } from "@/utils/toasts";

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(i18n.t("more.linkError")));
}
