import * as Linking from "expo-linking";

import { i18n } from "./i18n";
import { showErrorToast } from "./toasts";

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showErrorToast(i18n.t("more.linkError")));
}
