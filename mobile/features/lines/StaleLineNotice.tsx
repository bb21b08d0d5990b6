import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { formatLastUpdated } from "@/utils/dates";

interface StaleLineNoticeProps {
  snapshot: { isStale: boolean; updatedAt: string } | undefined;
}

/** Says how old a line's balances are while billing is down. */
export function StaleLineNotice({ snapshot }: StaleLineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!snapshot?.isStale) return null;
  const message = t("lines.stale", { lastUpdated: formatLastUpdated(snapshot.updatedAt) });
  return <Notice tone="amber" icon={Clock} message={message} />;
}
