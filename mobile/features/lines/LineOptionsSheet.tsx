import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { renameLine, unlinkLine } from "@/api/generated/endpoints";
import type { Line } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { FormField } from "@/components/FormField";
import { ErrorNotice } from "@/components/Notice";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { useConfirmedRequest } from "@/hooks/useConfirmedRequest";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { forgetLine } from "./activeLine";
import { getLineName, labelSchema, MAX_LABEL_LENGTH } from "./lineNames";

const formSchema = z.object({ label: labelSchema });

function RenameForm({ line, onSaved }: { line: Line; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: line.label ?? "" },
  });
  const renaming = useMutation({
    mutationFn: (values: { label: string }) => renameLine(line.msisdn, values),
    onSuccess: () => refreshAccountData().then(onSaved),
  });
  const submit = form.handleSubmit((values) => renaming.mutate(values));
  return (
    <>
      <FormField
        control={form.control}
        name="label"
        label={t("lines.name")}
        placeholder={getLineName({ ...line, label: null })}
        maxLength={MAX_LABEL_LENGTH}
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={renaming.error} />
      <Button
        label={t("common.save")}
        isLoading={renaming.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}

type LineOptionsSheetProps = SheetControls & { line: Line | undefined };

export function LineOptionsSheet({
  line,
  ...controls
}: LineOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const removal = useConfirmedRequest(async (msisdn: string) => {
    await unlinkLine(msisdn);
    await forgetLine(msisdn);
  });
  if (!line) return null;
  const number = formatMsisdn(line.msisdn);
  return (
    <>
      <Sheet {...controls} title={number}>
        <RenameForm key={line.msisdn} line={line} onSaved={controls.onClose} />
        {!line.isPrimary && (
          <Button
            variant="danger"
            label={t("lines.remove")}
            onPress={() => {
              controls.onClose();
              removal.open(line.msisdn);
            }}
          />
        )}
      </Sheet>
      <ConfirmSheet
        {...removal.sheetProps}
        title={t("lines.removeTitle", { name: line.label ?? number })}
        message={t("lines.removeMessage", { number })}
        action={{ ...removal.actionProps, variant: "danger", label: t("lines.removeAction") }}
      />
    </>
  );
}
