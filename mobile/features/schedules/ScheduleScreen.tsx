import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getListScheduleRunsQueryKey, listScheduleRuns } from "@/api/generated/endpoints";
import type { Schedule, ScheduleRun } from "@/api/generated/endpoints.schemas";
import { CURSOR_PAGINATION_OPTIONS } from "@/api/pagination";
import { AmountColumn } from "@/components/AmountColumn";
import { Card } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { DetailRow } from "@/components/DetailRow";
import { Header } from "@/components/Header";
import { ListRow } from "@/components/ListRow";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Text } from "@/components/Text";
import { describeCounterparty } from "@/features/payment/descriptions";
import { openTransaction } from "@/features/payment/openTransaction";
import { getResult, RESULT_STYLES } from "@/features/payment/results";
import { formatMoney, formatNumber } from "@/utils/amounts";
import { formatDay, toOperatorTime } from "@/utils/dates";

import { ScheduleActions } from "./ScheduleActions";
import { ScheduleLoader } from "./ScheduleLoader";
import { ScheduleProblem } from "./ScheduleProblem";
import { describeStatus } from "./ScheduleRow";

function RunRow({ run: { dueOn, problem, transaction } }: { run: ScheduleRun }): ReactElement {
  const { t } = useTranslation();
  const rowProps = {
    title: formatDay(dueOn),
    subtitle: problem ? t(`schedules.problems.${problem}`) : undefined,
  };
  if (!transaction) return <ListRow {...rowProps} />;
  const result = getResult(transaction);
  const badge = { tone: RESULT_STYLES[result].tone, label: t(`payment.results.${result}`) };
  return (
    <ListRow
      {...rowProps}
      label={`${rowProps.title}, ${formatMoney(transaction.total)}, ${badge.label}`}
      trailing={<AmountColumn text={formatNumber(transaction.total)} badge={badge} />}
      onPress={() => openTransaction(transaction)}
    />
  );
}

function getYearTitle(run: ScheduleRun): string {
  return toOperatorTime(run.dueOn).format("YYYY");
}

function ScheduleDetail({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const runs = useInfiniteQuery({
    queryKey: getListScheduleRunsQueryKey(schedule.id),
    queryFn: ({ pageParam }) => listScheduleRuns(schedule.id, { cursor: pageParam }),
    ...CURSOR_PAGINATION_OPTIONS,
  });
  const status = describeStatus(schedule);
  const summary = (
    <>
      <ConnectionBanner />
      <Card>
        <DetailRow label={t("payment.status")} value={status.label} color={status.tone} />
        <DetailRow label={t("payment.recipient")} value={describeCounterparty(schedule)} />
        <DetailRow
          label={t(schedule.mode === "fixed" ? "payment.amount" : "schedules.maximum")}
          value={formatMoney(schedule.amount)}
        />
        <DetailRow
          label={t("schedules.frequency")}
          value={t(`schedules.frequencies.${schedule.frequency}`)}
        />
        {schedule.status === "active" && !schedule.problem && (
          <DetailRow label={t("schedules.nextDate")} value={formatDay(schedule.nextRun)} />
        )}
        <ScheduleProblem schedule={schedule} />
      </Card>
      <ScheduleActions schedule={schedule} />
      <SectionHeader title={t("schedules.pastRuns")} />
    </>
  );
  return (
    <Screen header={<Header title={schedule.name} />}>
      <PagedList
        query={runs}
        getGroupTitle={getYearTitle}
        renderItem={(run) => <RunRow run={run} />}
        header={summary}
        empty={<Text color="muted">{t("schedules.noRuns")}</Text>}
      />
    </Screen>
  );
}

export function ScheduleScreen(): ReactElement {
  return <ScheduleLoader>{(schedule) => <ScheduleDetail schedule={schedule} />}</ScheduleLoader>;
}
