import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { StateView } from "@/components/StateView";
import { openLink } from "@/utils/links";

export function UpdateScreen({ storeUrl }: { storeUrl: string | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title="Navo" isRoot />}>
      <StateView
        icon={CircleArrowUp}
        title={t("security.updateTitle")}
        message={t("security.updateMessage")}
        action={
          storeUrl ? { label: t("security.update"), onPress: () => openLink(storeUrl) } : undefined
        }
      />
    </ScrollScreen>
  );
}
