import { router } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { signOutDevice, signOutOtherDevices, useListDevices } from "@/api/generated/endpoints";
import type { Device } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { useConfirmedRequest } from "@/hooks/useConfirmedRequest";
import { formatDay, formatTime } from "@/utils/dates";

export function DevicesScreen({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const devices = useListDevices({ query: { staleTime: 0 } });
  // Null stands for every other device.
  const signOutRequest = useConfirmedRequest((device: Device | null) =>
    device ? signOutDevice(device.id) : signOutOtherDevices(),
  );
  const selectedDevice = signOutRequest.item;

  function renderDevice(device: Device): ReactElement {
    const lastSeen = t("more.lastSeen", {
      day: formatDay(device.lastSeen).replace(/^./, (letter) => letter.toLowerCase()),
      time: formatTime(device.lastSeen),
    });
    return (
      <ListRow
        key={device.id}
        leading={<IconTile icon={Smartphone} tone={device.isCurrent ? "green" : "neutral"} />}
        title={device.name}
        subtitle={device.isCurrent ? t("more.thisDevice") : lastSeen}
        trailing={
          !device.isCurrent && (
            <TextLink label={t("more.signOut")} onPress={() => signOutRequest.open(device)} />
          )
        }
      />
    );
  }

  return (
    <ScrollScreen header={<Header title={t("more.security")} />} onRefresh={devices.refetch}>
      <CachedDataNotice query={devices} />
      {children}
      <SectionHeader title={t("more.devices")} />
      <QueryView isSection query={devices} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <>
            <ListCard>{items.map(renderDevice)}</ListCard>
            <Text variant="caption" color="muted">
              {t(items.length > 1 ? "more.devicesHint" : "more.noOtherDevices")}
            </Text>
            {items.length > 1 && (
              <Button
                variant="danger"
                label={t("more.signOutOthers")}
                onPress={() => signOutRequest.open(null)}
              />
            )}
          </>
        )}
      </QueryView>
      <ListCard>
        <ListRow
          leading={<IconTile icon={UserRoundX} tone="red" />}
          title={t("security.close.title")}
          titleColor="red"
          onPress={() => router.push("/close-account")}
        />
      </ListCard>
      <ConfirmSheet
        {...signOutRequest.sheetProps}
        title={
          selectedDevice
            ? t("more.signOutDeviceTitle", { name: selectedDevice.name })
            : t("more.signOutOthersTitle")
        }
        message={t("more.signOutDeviceMessage")}
        action={{ ...signOutRequest.actionProps, variant: "danger", label: t("more.signOutNow") }}
      />
    </ScrollScreen>
  );
}
