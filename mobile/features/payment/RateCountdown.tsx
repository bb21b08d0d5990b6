import Timer from "lucide-react-native/icons/timer";
import TimerOff from "lucide-react-native/icons/timer-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { TextLink } from "@/components/TextLink";
import { useCountdown } from "@/hooks/useCountdown";
import { formatDuration } from "@/utils/dates";

interface RateCountdownProps {
  expiresAt: string;
  onRefresh?: () => void;
}

export function RateCountdown({ expiresAt, onRefresh }: RateCountdownProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useCountdown(expiresAt);
  if (seconds > 0) {
    const message = t("payment.rateHeld", { time: formatDuration(seconds) });
    return <Notice tone="blue" icon={Timer} message={message} />;
  }
  return (
    <Notice
      tone="amber"
      icon={TimerOff}
      message={t("payment.rateExpired")}
      trailing={onRefresh && <TextLink label={t("payment.refresh")} onPress={onRefresh} />}
    />
  );
}
