import { router, useLocalSearchParams } from "expo-router";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGetTransaction } from "@/api/generated/endpoints";
import { Header } from "@/components/Header";
import { ErrorNotice, Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { SCREEN_MARGIN } from "@/constants/theme";
import { storedActiveMsisdn, useHome, usePrimaryHome } from "@/features/lines/useHome";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useRestriction } from "@/hooks/useRestriction";
import { useStoredValue } from "@/hooks/useStoredValue";
import { formatMsisdn, parseMsisdn } from "@/utils/phoneNumbers";

import { ChatWelcome } from "./ChatWelcome";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { storedOutbox } from "./outbox";
import { useIsAgentTyping, useReadReceipt, useThread } from "./useThread";

function ThreadSkeleton(): ReactElement {
  return (
    <SkeletonGroup grow gap={10} justify="flex-end" style={styles.padded}>
      <Skeleton width="62%" height={64} radius={17} />
      <Column align="flex-end">
        <Skeleton width="54%" height={48} radius={17} />
      </Column>
      <Skeleton width="72%" height={84} radius={17} />
    </SkeletonGroup>
  );
}

function TypingIndicator({ msisdn }: { msisdn: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsAgentTyping(msisdn)) return null;
  return (
    <Text aria-live="polite" variant="caption" color="muted" style={styles.typing}>
      {t("chat.typing")}
    </Text>
  );
}

function Conversation({ msisdn }: { msisdn: string }): ReactElement {
  const { t } = useTranslation();
  const { transactionId = "" } = useLocalSearchParams<{ transactionId?: string }>();
  const attachment = useGetTransaction(transactionId).data;
  const isOnline = useIsOnline();
  const thread = useThread(msisdn);
  const outbox = useStoredValue(storedOutbox);
  const unsentMessages = useMemo(
    () => outbox.filter((message) => message.msisdn === msisdn),
    [outbox, msisdn],
  );
  const messages = thread.data ?? [];
  useReadReceipt(msisdn, messages.at(-1)?.sequence);

  function renderThread(): ReactElement {
    if (messages.length + unsentMessages.length > 0) {
      return <MessageList msisdn={msisdn} messages={messages} unsentMessages={unsentMessages} />;
    }
    return thread.isPending && isOnline ? <ThreadSkeleton /> : <ChatWelcome msisdn={msisdn} />;
  }

  return (
    <>
      {(!isOnline || thread.isError) && (
        <View style={styles.banner}>
          {isOnline ? (
            <ErrorNotice error={thread.error} onRetry={() => void thread.refetch()} />
          ) : (
            <Notice tone="amber" icon={WifiOff} message={t("chat.offline")} />
          )}
        </View>
      )}
      {renderThread()}
      <TypingIndicator msisdn={msisdn} />
      <Composer
        msisdn={msisdn}
        attachment={attachment}
        onDetach={() => router.setParams({ transactionId: "" })}
      />
    </>
  );
}

/** A reply's notification names its line, which becomes the active one. */
function useLinkedLineSwitch(): void {
  const msisdn = parseMsisdn(useLocalSearchParams<{ msisdn?: string }>().msisdn ?? "");
  const primaryMsisdn = usePrimaryHome().data?.line.msisdn;
  useEffect(() => {
    if (msisdn && primaryMsisdn)
      void storedActiveMsisdn.set(msisdn === primaryMsisdn ? null : msisdn);
  }, [msisdn, primaryMsisdn]);
}

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  // A restricted session is refused Home, and learns its line from the restriction.
  const restriction = useRestriction();
  const msisdn = restriction.isEnabled ? restriction.data?.msisdn : home.data?.line.msisdn;
  const { error, refetch } = restriction.isEnabled ? restriction : home;
  useLinkedLineSwitch();
  return (
    // The composer's padding for the home bar slides under the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={styles.fill}
    >
      <Screen
        header={
          <Header
            title={t("chat.title")}
            subtitle={msisdn && t("chat.about", { number: formatMsisdn(msisdn) })}
          />
        }
      >
        <QueryView query={{ data: msisdn, error, refetch }} skeleton={<ThreadSkeleton />}>
          {(data) => <Conversation key={data} msisdn={data} />}
        </QueryView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { padding: SCREEN_MARGIN },
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
  typing: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
