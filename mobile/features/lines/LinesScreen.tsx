import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Line } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { ListCard } from "@/components/Card";
import { Header } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { useItemSheet } from "@/hooks/useItemSheet";

import { LineChooser } from "./LineChooser";
import { LineGrants } from "./LineGrants";
import { LineOptionsSheet } from "./LineOptionsSheet";

export function LinesScreen(): ReactElement {
  const { t } = useTranslation();
  const options = useItemSheet<Line>();
  return (
    <ScrollScreen header={<Header title={t("lines.title")} />} onRefresh={refreshAccountData}>
      <LineChooser container={ListCard} onOpenOptions={options.open} />
      <LineGrants />
      <LineOptionsSheet line={options.item} {...options.controls} />
    </ScrollScreen>
  );
}
