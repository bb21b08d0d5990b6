import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StateView } from "@/components/StateView";

export function NoTemplates(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon={Star}
      tone="amber"
      title={t("schedules.templates.emptyTitle")}
      message={t("schedules.templates.emptyMessage")}
      action={{ label: t("history.emptyAction"), onPress: () => router.push("/providers") }}
    />
  );
}
