import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useListAutoTopUps, useListLines, useListSchedules } from "@/api/generated/endpoints";
import type { Schedule } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Card, ListCard } from "@/components/Card";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { StateView } from "@/components/StateView";
import { useIsOnline } from "@/hooks/useIsOnline";

import { AutoTopUps } from "./AutoTopUps";
import { ScheduleProblem } from "./ScheduleProblem";
import { ScheduleRow } from "./ScheduleRow";

function Schedules({ schedules }: { schedules: Schedule[] }): ReactElement {
  const { t } = useTranslation();
  const failedSchedules = schedules.filter((schedule) => schedule.status === "failed");
  const otherSchedules = schedules.filter((schedule) => schedule.status !== "failed");
  return (
    <>
      {failedSchedules.map((schedule) => (
        <Card key={schedule.id} style={styles.failedCard}>
          <ScheduleRow schedule={schedule} />
          <ScheduleProblem schedule={schedule} />
        </Card>
      ))}
      {otherSchedules.length > 0 && (
        <>
          <SectionHeader title={t("schedules.scheduled")} />
          <ListCard>
            {otherSchedules.map((schedule) => (
              <ScheduleRow key={schedule.id} schedule={schedule} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function ScheduleListScreen(): ReactElement {
  const { t } = useTranslation();
  const schedules = useListSchedules();
  // Starts the requests of AutoTopUps, which mounts only after `schedules` loads.
  useListAutoTopUps();
  useListLines();
  const addAction = {
    label: t("schedules.add"),
    isDisabled: !useIsOnline(),
    onPress: () => router.push("/schedules/new"),
  };
  return (
    <ScrollScreen
      header={
        <Header title={t("schedules.title")} actions={<IconButton icon={Plus} {...addAction} />} />
      }
      onRefresh={refreshAccountData}
    >
      <ConnectionBanner />
      <QueryView query={schedules}>
        {(items) => (
          <>
            {items.length > 0 ? (
              <Schedules schedules={items} />
            ) : (
              <StateView
                icon={CalendarSync}
                title={t("schedules.emptyTitle")}
                message={t("schedules.emptyMessage")}
                action={addAction}
              />
            )}
            <AutoTopUps />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ failedCard: { paddingTop: 4, gap: 10 } });
