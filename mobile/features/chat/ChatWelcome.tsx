import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { StateView } from "@/components/StateView";
import { SCREEN_MARGIN } from "@/constants/theme";

import { saveDraft } from "./Composer";

const TOPICS = ["payment", "charge", "internet", "tariff"] as const;

/** An empty thread. A topic starts the draft, which the user can add to before sending. */
export function ChatWelcome({ msisdn }: { msisdn: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <StateView
        icon={MessageCircle}
        tone="green"
        title={t("chat.welcomeTitle")}
        message={t("chat.welcomeMessage")}
      />
      <ListCard>
        {TOPICS.map((topic) => (
          <ListRow
            key={topic}
            title={t(`chat.topics.${topic}`)}
            onPress={() => saveDraft(msisdn, t(`chat.topics.${topic}`))}
          />
        ))}
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SCREEN_MARGIN } });
