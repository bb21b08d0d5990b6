import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { useCountdown } from "@/hooks/useCountdown";
import { formatDateTime } from "@/utils/dates";

export function WaitNotice({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation();
  const totalMinutes = Math.floor(useCountdown(endsAt) / 60);
  const message = t("security.timeLeft", {
    hours: Math.floor(totalMinutes / 60),
    minutes: totalMinutes % 60,
    date: formatDateTime(endsAt),
  });
  return <Notice tone="amber" icon={Clock} message={message} />;
}
