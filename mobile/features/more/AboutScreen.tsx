import Constants from "expo-constants";
import FileText from "lucide-react-native/icons/file-text";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Logo } from "@/components/Logo";
import { ScrollScreen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useEnvironment } from "@/context/environment";
import { openLink } from "@/utils/links";

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useEnvironment();
  return (
    <ScrollScreen header={<Header title={t("more.about")} />}>
      <Column align="center" gap={6} style={{ paddingVertical: 20 }}>
        <Logo size={80} />
        <Text variant="heading">Navo</Text>
        <Text color="muted" align="center">
          {t("auth.tagline")}
        </Text>
        <Text variant="caption" color="muted">
          {t("more.version", { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
      <ListCard>
        <ListRow
          leading={<IconTile icon={FileText} tone="blue" />}
          title={t("more.terms")}
          onPress={() => openLink(settings.termsUrl)}
        />
        <ListRow
          leading={<IconTile icon={LockKeyhole} tone="green" />}
          title={t("more.privacy")}
          onPress={() => openLink(settings.privacyUrl)}
        />
      </ListCard>
    </ScrollScreen>
  );
}
