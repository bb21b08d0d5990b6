import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Gift from "lucide-react-native/icons/gift";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import UsersRound from "lucide-react-native/icons/users-round";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Notification } from "@/api/generated/endpoints.schemas";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { formatTime } from "@/utils/dates";

import { openNotification } from "./openNotification";

// The first match applies. The server can add types, so an unknown one gets the bell.
const TYPE_STYLES: { pattern: RegExp; icon: LucideIcon; tone: Tone }[] = [
  { pattern: /_failed$/, icon: CircleAlert, tone: "red" },
  { pattern: /^(new_device|pin_)/, icon: ShieldAlert, tone: "red" },
  { pattern: /^(points|reward)_/, icon: Gift, tone: "amber" },
  { pattern: /^line_/, icon: UsersRound, tone: "violet" },
  { pattern: /^(payment|transfer|schedule|money|refund)/, icon: Wallet, tone: "green" },
  { pattern: /chat|support/, icon: MessageCircle, tone: "green" },
  { pattern: /call/, icon: Phone, tone: "blue" },
];

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { id, type, title, body, route, createdAt, readAt } = notification;
  const style = TYPE_STYLES.find(({ pattern }) => pattern.test(type));
  const time = formatTime(createdAt);
  return (
    <ListRow
      leading={<IconTile icon={style?.icon ?? Bell} tone={style?.tone ?? "blue"} />}
      title={title}
      subtitle={body}
      label={[!readAt && t("notifications.unread"), title, body, time].filter(Boolean).join(", ")}
      onPress={() => openNotification(route, readAt ? undefined : id)}
      trailing={
        <Column align="flex-end" gap={6} style={styles.status}>
          <Text variant="small" color="muted" isTabular>
            {time}
          </Text>
          {!readAt && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: "flex-start", paddingTop: 3 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
