import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { createSchedule, saveTemplate } from "@/api/generated/endpoints";
import type { ScheduleTerms } from "@/api/generated/endpoints.schemas";
import { ListCard } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { TextLink } from "@/components/TextLink";
import { toOperatorTime } from "@/utils/dates";

import { DATE_FORMAT } from "./NextRunField";
import { NoTemplates } from "./NoTemplates";
import { PayeeRow } from "./PayeeRow";
import { ScheduleForm } from "./ScheduleForm";
import { type TemplateDraft, useTemplateDraft } from "./useTemplateDraft";

async function createScheduleFrom(draft: TemplateDraft, terms: ScheduleTerms): Promise<void> {
  const { name, destination, amount } = draft;
  const templateId = draft.id ?? (await saveTemplate({ name, destination, amount })).id;
  await createSchedule({ templateId, ...terms });
}

export function NewScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTemplateDraft();
  const draft = query.data?.draft;
  if (draft) {
    const nextRun = toOperatorTime().add(1, "month").format(DATE_FORMAT);
    const clearChoice = (): void => router.setParams({ templateId: "", transactionId: "" });
    return (
      <ScheduleForm
        title={t("schedules.add")}
        payee={draft}
        payeeAction={<TextLink label={t("common.change")} onPress={clearChoice} />}
        initialTerms={{ frequency: "monthly", mode: "fixed", nextRun }}
        saveSchedule={(terms) => createScheduleFrom(draft, terms)}
      />
    );
  }
  return (
    <ScrollScreen header={<Header title={t("schedules.add")} />}>
      <ConnectionBanner />
      <QueryView query={query}>
        {({ templates }) =>
          templates.length === 0 ? (
            <NoTemplates />
          ) : (
            <>
              <SectionHeader title={t("schedules.templates.title")} />
              <ListCard>
                {templates.map((template) => (
                  <PayeeRow
                    key={template.id}
                    payee={template}
                    onPress={() => router.setParams({ templateId: template.id })}
                  />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
