import { router } from "expo-router";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import Play from "lucide-react-native/icons/play";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteSchedule, usePauseSchedule, useResumeSchedule } from "@/api/generated/endpoints";
import type { Schedule } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { ActionRow, ActionTile } from "@/components/ActionTile";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ErrorNotice } from "@/components/Notice";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";

import { leaveAfterChange } from "./leaveAfterChange";

export function ScheduleActions({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const deleteSheet = useSheet();
  const pausing = usePauseSchedule({ mutation: { onSuccess: refreshAccountData } });
  const resumption = useResumeSchedule({ mutation: { onSuccess: refreshAccountData } });
  const deletion = useDeleteSchedule({ mutation: { onSuccess: leaveAfterChange } });
  const isPaused = schedule.status === "paused";
  const toggle = isPaused ? resumption : pausing;
  const variables = { scheduleId: schedule.id };
  return (
    <Card>
      <ActionRow>
        <ActionTile
          icon={Pencil}
          tone="blue"
          label={t("schedules.edit")}
          isDisabled={isOffline}
          onPress={() => router.push(`/schedules/${schedule.id}/edit`)}
        />
        <ActionTile
          icon={isPaused ? Play : Pause}
          tone={isPaused ? "green" : "amber"}
          label={t(isPaused ? "schedules.resume" : "schedules.pause")}
          isDisabled={isOffline || toggle.isPending}
          onPress={() => toggle.mutate(variables)}
        />
        <ActionTile
          icon={Trash}
          tone="red"
          label={t("common.delete")}
          isDisabled={isOffline}
          onPress={deleteSheet.open}
        />
      </ActionRow>
      <ErrorNotice error={toggle.error} />
      <ConfirmSheet
        {...deleteSheet.controls}
        title={t("schedules.deleteTitle")}
        message={t("schedules.deleteMessage")}
        error={deletion.error}
        action={{
          label: t("common.delete"),
          variant: "danger",
          isLoading: deletion.isPending,
          onPress: () => deletion.mutate(variables),
        }}
      />
    </Card>
  );
}
