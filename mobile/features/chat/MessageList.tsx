import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";

import type { ChatMessage } from "@/api/generated/endpoints.schemas";
import { ErrorNotice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useIsSocketConnected } from "@/hooks/useIsSocketConnected";
import { formatDay } from "@/utils/dates";

import { StoredMessage, UnsentMessage } from "./MessageBubble";
import type { OutboxMessage } from "./outbox";
import { useOlderMessages } from "./useThread";

type Message = ChatMessage | OutboxMessage;

// Within this distance of the newest message, a new one scrolls into view.
const VISIBLE_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function getDay(message: Message): string {
  return formatDay("sentAt" in message ? message.sentAt : message.createdAt);
}

interface MessageListProps {
  msisdn: string;
  messages: ChatMessage[];
  unsentMessages: OutboxMessage[];
}

/** Inverted, so that older messages are appended and nothing on screen moves. */
export function MessageList({ msisdn, messages, unsentMessages }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsSocketConnected();
  const olderMessages = useOlderMessages(msisdn);
  const rows = useMemo(() => {
    const storedIds = new Set(messages.map((message) => message.clientId));
    return [
      ...messages,
      ...unsentMessages.filter(({ clientId }) => !storedIds.has(clientId)),
    ].reverse();
  }, [messages, unsentMessages]);

  function loadOlderMessages(): void {
    const oldestSequence = messages[0]?.sequence ?? 1;
    if (oldestSequence > 1 && isConnected && !olderMessages.isPending)
      olderMessages.mutate(oldestSequence);
  }

  function renderRow({ item, index }: { item: Message; index: number }): ReactElement {
    const previousMessage = rows[index + 1];
    return (
      <View>
        {(!previousMessage || getDay(previousMessage) !== getDay(item)) && (
          <Text variant="small" weight="semibold" color="muted" align="center" style={styles.day}>
            {getDay(item)}
          </Text>
        )}
        {"sentAt" in item ? <StoredMessage message={item} /> : <UnsentMessage message={item} />}
      </View>
    );
  }

  return (
    <FlatList
      inverted
      data={rows}
      renderItem={renderRow}
      keyExtractor={(message) =>
        "sentAt" in message && message.from === "agent" ? message.id : message.clientId
      }
      onEndReached={loadOlderMessages}
      initialNumToRender={14}
      windowSize={7}
      tabIndex={0}
      maintainVisibleContentPosition={VISIBLE_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={
        olderMessages.isPending ? (
          <ActivityIndicator aria-label={t("common.loading")} />
        ) : (
          <ErrorNotice error={olderMessages.error} onRetry={loadOlderMessages} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  day: { marginTop: 14, marginBottom: 2 },
});
