import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ChatMessage } from "@/api/generated/endpoints.schemas";
import { IconButton } from "@/components/IconButton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SIZES } from "@/constants/theme";
import { useServices } from "@/context/environment";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useColors";
import { useIsSocketConnected } from "@/hooks/useIsSocketConnected";
import { formatTime } from "@/utils/dates";

import { AttachmentCard } from "./AttachmentCard";
import { ChatPhoto } from "./ChatPhoto";
import {
  type Attachment,
  type OutboxMessage,
  removeMessages,
  retryMessage,
  useUploadProgress,
} from "./outbox";

interface BubbleProps {
  isOwn: boolean;
  text?: string | null;
  photo?: ReactNode;
  transaction?: Attachment | null;
  status?: ReactNode;
}

function Bubble({ isOwn, text, photo, transaction, status }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const backgroundColor = isOwn ? colors.selected : colors.card;
  return (
    <View
      style={[styles.bubble, isOwn ? styles.ownBubble : styles.agentBubble, { backgroundColor }]}
    >
      {photo}
      {transaction && <AttachmentCard transaction={transaction} />}
      <Column gap={2} style={!!(text || status) && styles.body}>
        {!isOwn && (
          <Text variant="small" weight="semibold" color="blue">
            {t("chat.title")}
          </Text>
        )}
        {text ? (
          <Text selectable color={isOwn ? "headerText" : "text"}>
            {text}
          </Text>
        ) : null}
        {status}
      </Column>
    </View>
  );
}

export const StoredMessage = memo(function StoredMessage({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { imageUrl, imageWidth = 1, imageHeight = 1 } = message;
  const isOwn = message.from === "user";
  const time = formatTime(message.sentAt);
  const status = (
    <Row
      accessible
      role="img"
      aria-label={isOwn ? `${t("chat.states.sent")} ${time}` : time}
      gap={4}
      justify="flex-end"
    >
      <Text
        variant="small"
        color={isOwn ? "headerText" : "muted"}
        style={isOwn && styles.ownStatus}
      >
        {time}
      </Text>
      {isOwn && <Check size={14} color={colors.headerText} />}
    </Row>
  );
  const photo = imageUrl ? (
    <ChatPhoto location={{ path: imageUrl }} aspectRatio={imageWidth / imageHeight} />
  ) : null;
  return (
    <Bubble
      isOwn={isOwn}
      text={message.text}
      photo={photo}
      transaction={message.transaction}
      status={status}
    />
  );
});

function DeliveryStatus({ message }: { message: OutboxMessage }): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(useUploadProgress() * 100);
  const isWaiting = !useIsSocketConnected() && message.state === "queued";
  const isUploading = message.photo && message.state === "sending";
  return (
    <Row gap={4} justify="flex-end">
      <Text variant="small" color="headerText" style={styles.ownStatus}>
        {isUploading
          ? t("chat.uploading", { percent })
          : t(isWaiting ? "chat.states.queued" : "chat.states.sending")}
      </Text>
      <Clock size={13} color={useColors().headerText} />
    </Row>
  );
}

function FailureActions({
  message: { clientId, refusal },
}: {
  message: OutboxMessage;
}): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  useAnnouncement(refusal || t("chat.retry"));
  return (
    <Column align="flex-end">
      {refusal ? (
        <Text variant="caption" color="red" align="right" style={styles.refusal}>
          {refusal}
        </Text>
      ) : null}
      <Row>
        <Touchable
          label={t("chat.retry")}
          onPress={() => void retryMessage(clientId)}
          style={styles.retry}
        >
          <RotateCw size={14} color={useColors().red} />
          <Text variant="caption" weight="semibold" color="red">
            {t("chat.retry")}
          </Text>
        </Touchable>
        <IconButton
          icon={Trash}
          color="muted"
          label={t("chat.deleteMessage")}
          onPress={() => removeMessages([clientId], photos)}
        />
      </Row>
    </Column>
  );
}

export function UnsentMessage({ message }: { message: OutboxMessage }): ReactElement {
  const { text, photo, transaction } = message;
  const hasFailed = message.state === "failed";
  return (
    <View>
      <Bubble
        isOwn
        text={text}
        photo={
          photo && (
            <ChatPhoto location={{ localId: photo.id }} aspectRatio={photo.width / photo.height} />
          )
        }
        transaction={transaction}
        status={!hasFailed && <DeliveryStatus message={message} />}
      />
      {hasFailed && <FailureActions message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "86%", marginTop: 8, padding: 5, borderRadius: 17 },
  ownBubble: { alignSelf: "flex-end", borderBottomRightRadius: 5 },
  agentBubble: { alignSelf: "flex-start", borderBottomLeftRadius: 5 },
  body: { paddingHorizontal: 9, paddingVertical: 4 },
  ownStatus: { opacity: 0.85 },
  refusal: { marginTop: 6 },
  retry: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: SIZES.touchTarget },
});
