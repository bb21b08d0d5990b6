import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { eraseQueryCache } from "@/api/queryPersistence";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { StateView } from "@/components/StateView";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  // Cached data that a screen cannot render would crash it again.
  const reload = (): void => void eraseQueryCache().then(retry);
  return (
    <Screen header={<Header title="Navo" isRoot />}>
      <StateView
        icon={TriangleAlert}
        tone="amber"
        title={t("shell.crashTitle")}
        message={t("shell.crashMessage")}
        action={{ label: t("shell.reload"), onPress: reload }}
      />
    </Screen>
  );
}
