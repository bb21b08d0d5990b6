import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";

import type { ApiError } from "@/api/errors";
import { RADII, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";

import { Row } from "./Stack";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  message: string;
  trailing?: ReactNode;
}

/** A tinted line of status. A screen reader announces a red one. */
export function Notice({
  tone,
  icon: Icon = CircleAlert,
  message,
  trailing,
}: NoticeProps): ReactElement {
  const colors = useColors();
  useEffect(() => {
    if (tone === "red") AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={19} color={colors[tone]} style={styles.icon} />
      <Text variant="caption" color={tone} style={styles.message}>
        {message}
      </Text>
      {trailing}
    </Row>
  );
}

interface ErrorNoticeProps {
  error: ApiError | null | undefined;
  /** Offered unless the server refused the request, which a retry would not change. */
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const canRetry = onRetry && (!error.isRefusal || error.code === "rate_limited");
  const retryLink = canRetry && <TextLink label={t("common.retry")} onPress={onRetry} />;
  return <Notice tone="red" message={error.message} trailing={retryLink} />;
}

const styles = StyleSheet.create({
  notice: { minHeight: 42, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.tile },
  icon: { flexShrink: 0 },
  message: { flex: 1 },
});
