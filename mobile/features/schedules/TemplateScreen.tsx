import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import {
  saveTemplate,
  updateTemplate,
  useDeleteTemplate,
  useListProviders,
} from "@/api/generated/endpoints";
import type { ProviderField, TemplateRequest } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { FormField } from "@/components/FormField";
import { Header } from "@/components/Header";
import { ErrorNotice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { ProviderFieldInputs } from "@/features/payment/ProviderFieldInputs";
import {
  buildInitialFieldValues,
  createFieldValuesSchema,
} from "@/features/payment/providerFields";
import { useSheet } from "@/hooks/useSheet";
import { formatAmountInput } from "@/utils/amounts";
import { amountSchema } from "@/utils/formSchemas";
import { i18n } from "@/utils/i18n";
import { showSuccessToast } from "@/utils/toasts";

import { leaveAfterChange } from "./leaveAfterChange";
import { MoneyField } from "./MoneyField";
import { NoTemplates } from "./NoTemplates";
import { type TemplateDraft, useTemplateDraft } from "./useTemplateDraft";

const nameSchema = z
  .string({ errorMap: () => ({ message: i18n.t("schedules.templates.nameRequired") }) })
  .trim()
  .min(1);
const optionalAmountSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(amountSchema.nullable());

function DeleteTemplateButton({ templateId }: { templateId: string }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const deletion = useDeleteTemplate({ mutation: { onSuccess: leaveAfterChange } });
  const action = { label: t("common.delete"), variant: "danger" } as const;
  return (
    <>
      <Button {...action} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.controls}
        title={t("schedules.templates.deleteTitle")}
        message={t("schedules.templates.deleteMessage")}
        error={deletion.error}
        action={{
          ...action,
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate({ templateId }),
        }}
      />
    </>
  );
}

function TemplateForm({
  draft,
  fields,
}: {
  draft: TemplateDraft;
  fields: ProviderField[];
}): ReactElement {
  const { t } = useTranslation();
  const { id, destination } = draft;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        name: nameSchema,
        fieldValues: createFieldValuesSchema(fields),
        amount: optionalAmountSchema,
      }),
    ),
    defaultValues: {
      name: draft.name,
      fieldValues: buildInitialFieldValues(
        fields,
        destination.fieldValues ?? { msisdn: destination.msisdn ?? "" },
      ),
      amount: formatAmountInput(draft.amount ?? ""),
    },
  });
  const saving = useMutation({
    mutationFn: (request: TemplateRequest) =>
      id ? updateTemplate(id, request) : saveTemplate(request),
    onSuccess: () => {
      showSuccessToast(t("schedules.templates.saved"));
      leaveAfterChange();
    },
  });
  const submit = handleSubmit(({ name, fieldValues, amount }) => {
    const account =
      destination.type === "provider" ? { fieldValues } : { msisdn: fieldValues.msisdn };
    saving.mutate({ name, amount, destination: { ...destination, ...account } });
  });
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t("schedules.templates.name")}
        maxLength={40}
      />
      <ProviderFieldInputs control={control} fields={fields} />
      <MoneyField control={control} name="amount" label={t("schedules.templates.amount")} />
      <ErrorNotice error={saving.error} />
      <Button
        label={t("common.save")}
        isLoading={saving.isPending}
        onPress={() => void submit()}
        style={{ marginTop: 8 }}
      />
      {id && <DeleteTemplateButton templateId={id} />}
    </>
  );
}

function ProviderTemplateForm({ draft }: { draft: TemplateDraft }): ReactElement {
  const query = useListProviders();
  return (
    <QueryView query={query}>
      {(providers) => (
        <TemplateForm
          draft={draft}
          fields={providers.find(({ id }) => id === draft.destination.providerId)?.fields ?? []}
        />
      )}
    </QueryView>
  );
}

export function TemplateScreen(): ReactElement {
  const { t } = useTranslation();
  const phoneField: ProviderField = {
    key: "msisdn",
    label: t("common.phoneNumber"),
    inputType: "phone",
    regex: ".+",
    example: "90 123 4567",
  };
  return (
    <ScrollScreen header={<Header title={t("schedules.templates.formTitle")} />}>
      <ConnectionBanner />
      <QueryView query={useTemplateDraft()}>
        {({ draft }) => {
          if (!draft) return <NoTemplates />;
          return draft.destination.type === "provider" ? (
            <ProviderTemplateForm draft={draft} />
          ) : (
            <TemplateForm draft={draft} fields={[phoneField]} />
          );
        }}
      </QueryView>
    </ScrollScreen>
  );
}
