import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListTemplates } from "@/api/generated/endpoints";
import { refreshAccountData } from "@/api/queryClient";
import { ListCard } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";

import { NoTemplates } from "./NoTemplates";
import { TemplateRow } from "./TemplateRow";

export function TemplateListScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListTemplates();
  return (
    <ScrollScreen
      header={<Header title={t("schedules.templates.title")} />}
      onRefresh={refreshAccountData}
    >
      <ConnectionBanner />
      <QueryView query={query}>
        {(templates) =>
          templates.length === 0 ? (
            <NoTemplates />
          ) : (
            <ListCard>
              {templates.map((template) => (
                <Row key={template.id} style={{ marginRight: -12 }}>
                  <Column grow>
                    <TemplateRow isNarrow template={template} />
                  </Column>
                  <IconButton
                    icon={Pencil}
                    color="muted"
                    label={t("schedules.templates.edit", { name: template.name })}
                    onPress={() =>
                      router.push({
                        pathname: "/templates/edit",
                        params: { templateId: template.id },
                      })
                    }
                  />
                </Row>
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
