import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { quoteFailedRun, useResumeSchedule } from "@/api/generated/endpoints";
import type { Schedule } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { ErrorNotice, Notice } from "@/components/Notice";
import { Row } from "@/components/Stack";
import { PayButton } from "@/features/payment/PayButton";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatShortDate } from "@/utils/dates";

/** Why the current run is unpaid and, once the schedule has failed, the two ways on. */
export function ScheduleProblem({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resumption = useResumeSchedule({ mutation: { onSuccess: refreshAccountData } });
  const { status, problem } = schedule;
  const date = formatShortDate(schedule.firstShortfallOn ?? schedule.nextRun);
  if (!problem || status === "paused") return null;
  if (status === "active") {
    const key = problem === "daily_limit" ? "limitRetryPending" : "retryPending";
    return <Notice tone="amber" message={t(`schedules.${key}`, { date })} />;
  }
  return (
    <>
      <Notice
        tone="red"
        message={
          problem === "short_funds"
            ? t("schedules.failedTwice", { date })
            : t(`schedules.problems.${problem}`)
        }
      />
      <ErrorNotice error={resumption.error} />
      <Row gap={8} align="stretch">
        <PayButton
          label={t("schedules.payNow")}
          input={schedule.id}
          fetchQuote={quoteFailedRun}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          label={t("schedules.resume")}
          isDisabled={!isOnline}
          isLoading={resumption.isPending}
          onPress={() => resumption.mutate({ scheduleId: schedule.id })}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
