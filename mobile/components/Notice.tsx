import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ApiError } from "@/api/errors";
import { RADII, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";

import { Row } from "./Stack";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  message: string;
  trailing?: ReactNode;
  /** Whether a screen reader says the message when it appears. The default is true for red. */
  isAnnounced?: boolean;
}

/** A tinted line of status. `trailing` moves under a message that leaves it no room. */
export function Notice(props: NoticeProps): ReactElement {
  const { tone, icon: Icon = CircleAlert, message, trailing, isAnnounced = tone === "red" } = props;
  const colors = useColors();
  useAnnouncement(isAnnounced && message);
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon size={19} color={colors[tone]} style={styles.icon} />
      <Row grow style={styles.content}>
        <Text variant="caption" color={tone} style={styles.message}>
          {message}
        </Text>
        {trailing}
      </Row>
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
  content: { flexWrap: "wrap", columnGap: 10, rowGap: 4 },
  message: { flexGrow: 1, flexShrink: 1 },
});
