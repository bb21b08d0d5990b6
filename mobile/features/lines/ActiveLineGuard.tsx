import { useEffect } from "react";

import { useGetHome } from "@/api/generated/endpoints";
import { useStoredValue } from "@/hooks/useStoredValue";
import { i18n } from "@/utils/i18n";
import { formatMsisdn } from "@/utils/phoneNumbers";
import { showErrorToast } from "@/utils/toasts";

import { forgetLine } from "./activeLine";
import { storedActiveMsisdn } from "./useHome";

/** Returns to the primary line when the active one was revoked, removed or reassigned. */
export function ActiveLineGuard(): null {
  const msisdn = useStoredValue(storedActiveMsisdn);
  const home = useGetHome(msisdn ? { msisdn } : undefined, { query: { enabled: msisdn !== null } });
  const isUnlinked = home.error?.code === "not_found";
  useEffect(() => {
    if (!msisdn || !isUnlinked) return;
    showErrorToast(i18n.t("lines.unlinked", { number: formatMsisdn(msisdn) }));
    void forgetLine(msisdn);
  }, [msisdn, isUnlinked]);
  return null;
}
