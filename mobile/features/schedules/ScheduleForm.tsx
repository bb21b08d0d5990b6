import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import {
  ScheduleFrequency,
  ScheduleMode,
  type ScheduleTerms,
} from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { ErrorNotice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { FieldLabel } from "@/components/TextField";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatAmountInput } from "@/utils/amounts";
import { amountSchema } from "@/utils/formSchemas";
import { showSuccessToast } from "@/utils/toasts";

import { leaveAfterChange } from "./leaveAfterChange";
import { MoneyField } from "./MoneyField";
import { NextRunField } from "./NextRunField";
import { type Payee, PayeeRow } from "./PayeeRow";

const formSchema = z.object({
  frequency: z.nativeEnum(ScheduleFrequency),
  nextRun: z.string(),
  mode: z.nativeEnum(ScheduleMode),
  amount: amountSchema,
});

interface ScheduleFormProps {
  title: string;
  payee: Payee;
  payeeAction?: ReactNode;
  initialTerms: Omit<ScheduleTerms, "amount">;
  saveSchedule: (terms: ScheduleTerms) => Promise<unknown>;
}

export function ScheduleForm({
  title,
  payee,
  payeeAction,
  initialTerms,
  saveSchedule,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialTerms, amount: formatAmountInput(payee.amount ?? "") },
  });
  const [frequency, nextRun, mode] = useWatch({ control, name: ["frequency", "nextRun", "mode"] });
  const saving = useMutation({
    mutationFn: (terms: ScheduleTerms) => saveSchedule(terms),
    onSuccess: () => {
      showSuccessToast(t("schedules.saved"));
      leaveAfterChange();
    },
  });
  const submit = handleSubmit((terms) => saving.mutate(terms));
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label={t("common.save")}
        isDisabled={!isOnline}
        isLoading={saving.isPending}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <ScrollScreen header={<Header title={title} />} footer={footer}>
      <ConnectionBanner />
      <ListCard>
        <PayeeRow payee={payee} trailing={payeeAction} />
      </ListCard>
      <FieldLabel>{t("schedules.frequency")}</FieldLabel>
      <SegmentedControl
        options={Object.values(ScheduleFrequency).map((value) => ({
          value,
          label: t(`schedules.frequencies.${value}`),
        }))}
        value={frequency}
        onChange={(value) => setValue("frequency", value)}
      />
      <NextRunField value={nextRun} onChange={(value) => setValue("nextRun", value)} />
      {payee.destination.type === "provider" && (
        <>
          <FieldLabel>{t("schedules.howMuch")}</FieldLabel>
          <SegmentedControl
            options={Object.values(ScheduleMode).map((value) => ({
              value,
              label: t(`schedules.modes.${value}`),
            }))}
            value={mode}
            onChange={(value) => setValue("mode", value)}
          />
        </>
      )}
      <MoneyField
        control={control}
        name="amount"
        label={t(mode === "fixed" ? "payment.amount" : "schedules.maximum")}
      />
      <Text variant="caption" color="muted">
        {t("schedules.formNote")}
      </Text>
    </ScrollScreen>
  );
}
