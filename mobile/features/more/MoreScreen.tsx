import { useMutation } from "@tanstack/react-query";
import Globe from "lucide-react-native/icons/globe";
import LogOut from "lucide-react-native/icons/log-out";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { LanguageSheet } from "@/components/LanguageSheet";
import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import { LANGUAGE_NAMES } from "@/constants/market";
import { getLanguage } from "@/context/preferences";
import { signOut } from "@/context/session";
import { useSheet } from "@/hooks/useSheet";

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const languageSheet = useSheet();
  const signOutSheet = useSheet();
  const signOutRequest = useMutation({ mutationFn: signOut });
  return (
    <ScrollScreen header={<Header isRoot title={t("more.title")} />}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Globe} tone="blue" />}
          title={t("common.language")}
          subtitle={LANGUAGE_NAMES[getLanguage()]}
          onPress={languageSheet.open}
        />
        <ListRow
          leading={<IconTile icon={LogOut} tone="red" />}
          title={t("more.signOut")}
          titleColor="red"
          onPress={signOutSheet.open}
        />
      </ListCard>
      <LanguageSheet {...languageSheet.controls} />
      <ConfirmSheet
        {...signOutSheet.controls}
        title={t("more.signOutTitle")}
        message={t("more.signOutMessage")}
        action={{
          label: t("more.signOut"),
          variant: "danger",
          isLoading: signOutRequest.isPending,
          onPress: () => signOutRequest.mutate(),
        }}
      />
    </ScrollScreen>
  );
}
