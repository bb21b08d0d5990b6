import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { StateView } from "@/components/StateView";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title="Navo" />}>
      <StateView
        icon={Compass}
        title={t("shell.notFoundTitle")}
        message={t("shell.notFoundMessage")}
        action={{ label: t("shell.goHome"), onPress: () => router.replace("/") }}
      />
    </ScrollScreen>
  );
}
