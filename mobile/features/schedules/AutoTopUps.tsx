import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import {
  useDeleteAutoTopUp,
  useListAutoTopUps,
  useListLines,
  useSaveAutoTopUp,
} from "@/api/generated/endpoints";
import type { AutoTopUp, Line } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { SectionHeader } from "@/components/SectionHeader";
import { Sheet } from "@/components/Sheet";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { getLineName } from "@/features/lines/lineNames";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { formatAmountInput, formatMoney, formatNumber } from "@/utils/amounts";
import { amountSchema } from "@/utils/formSchemas";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { MoneyField } from "./MoneyField";

const formSchema = z.object({ threshold: amountSchema, amount: amountSchema });

interface AutoTopUpProps {
  line: Line;
  topUp: AutoTopUp | undefined;
}

function AutoTopUpForm({
  line,
  topUp,
  onDone,
}: AutoTopUpProps & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { msisdn } = line;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      threshold: formatAmountInput(topUp?.threshold ?? "5"),
      amount: formatAmountInput(topUp?.amount ?? "20"),
    },
  });
  const mutation = { onSuccess: () => refreshAccountData().then(onDone) };
  const saving = useSaveAutoTopUp({ mutation });
  const deletion = useDeleteAutoTopUp({ mutation });
  const submit = handleSubmit((data) => saving.mutate({ msisdn, data }));
  return (
    <>
      <Text color="muted">{`${formatMsisdn(msisdn)}. ${t("schedules.topUps.note")}`}</Text>
      <MoneyField control={control} name="threshold" label={t("schedules.topUps.threshold")} />
      <MoneyField control={control} name="amount" label={t("schedules.topUps.amount")} />
      <ConnectionBanner />
      <ErrorNotice error={saving.error ?? deletion.error} />
      <Button
        label={t("common.save")}
        isDisabled={!isOnline}
        isLoading={saving.isPending}
        onPress={() => void submit()}
      />
      {topUp && (
        <Button
          variant="danger"
          label={t("schedules.topUps.turnOff")}
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({ msisdn })}
        />
      )}
    </>
  );
}

function AutoTopUpRow({ line, topUp }: AutoTopUpProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const summary =
    topUp &&
    t("schedules.topUps.summary", {
      amount: formatMoney(topUp.amount),
      threshold: formatNumber(topUp.threshold),
    });
  return (
    <>
      <ListRow
        leading={<Avatar name={getLineName(line)} isPrimary={line.isPrimary} />}
        title={getLineName(line)}
        subtitle={summary ?? t("schedules.topUps.off")}
        onPress={sheet.open}
      />
      <Sheet {...sheet.controls} title={t("schedules.topUps.title")}>
        <AutoTopUpForm line={line} topUp={topUp} onDone={sheet.controls.onClose} />
      </Sheet>
    </>
  );
}

export function AutoTopUps(): ReactElement {
  const { t } = useTranslation();
  const lines = useListLines();
  const topUps = useListAutoTopUps();
  const error = lines.error ?? topUps.error;
  const placeholder = error ? (
    <ErrorNotice error={error} onRetry={() => void refreshAccountData()} />
  ) : (
    <ListSkeleton rowCount={1} />
  );
  return (
    <>
      <SectionHeader title={t("schedules.topUps.title")} />
      {lines.data && topUps.data ? (
        <ListCard>
          {lines.data.items.map((line) => (
            <AutoTopUpRow
              key={line.msisdn}
              line={line}
              topUp={topUps.data.find((item) => item.msisdn === line.msisdn)}
            />
          ))}
        </ListCard>
      ) : (
        placeholder
      )}
    </>
  );
}
