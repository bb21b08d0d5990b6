import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListTemplates } from "@/api/generated/endpoints";
import { ListCard } from "@/components/Card";
import { SectionHeader } from "@/components/SectionHeader";

import { TemplateRow } from "./TemplateRow";

const PREVIEW_COUNT = 4;

/** Wallet's first few templates. */
export function SavedPayments(): ReactElement | null {
  const { t } = useTranslation();
  const templates = useListTemplates().data ?? [];
  if (templates.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t("schedules.templates.title")}
        action={{ label: t("common.all"), onPress: () => router.push("/templates") }}
      />
      <ListCard>
        {templates.slice(0, PREVIEW_COUNT).map((template) => (
          <TemplateRow key={template.id} template={template} />
        ))}
      </ListCard>
    </>
  );
}
