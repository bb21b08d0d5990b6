import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { getGetProfileQueryKey, updateProfile } from "@/api/generated/endpoints";
import { queryClient } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { ErrorNotice } from "@/components/Notice";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { Text } from "@/components/Text";

const MAX_NAME_LENGTH = 60;
const formSchema = z.object({ name: z.string().trim() });

function NameForm({ name, onSaved }: { name: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name } });
  const update = useMutation({
    mutationFn: (values: { name: string }) => updateProfile(values),
    onSuccess: (profile) => {
      queryClient.setQueryData(getGetProfileQueryKey(), profile);
      onSaved();
    },
  });
  const submit = form.handleSubmit((values) => update.mutate(values));
  return (
    <>
      <Text color="muted">{t("more.nameExplanation")}</Text>
      <FormField
        control={form.control}
        name="name"
        label={t("more.fullName")}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={update.error} />
      <Button label={t("common.save")} isLoading={update.isPending} onPress={() => void submit()} />
    </>
  );
}

export function NameSheet({ name, ...controls }: SheetControls & { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...controls} title={t("more.name")}>
      <NameForm name={name} onSaved={controls.onClose} />
    </Sheet>
  );
}
