import { router, useSegments } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { verifyPin } from "@/api/generated/endpoints";
import type { Restriction } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { Card, ListCard } from "@/components/Card";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Sheet } from "@/components/Sheet";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { WaitNotice } from "@/components/WaitNotice";
import { signOut } from "@/context/session";
import { PackageCard } from "@/features/lines/PackageCard";
import { PACKAGE_TYPES } from "@/features/lines/packages";
import { PinEntry } from "@/features/payment/PinEntry";
import { endRestriction, useRestriction } from "@/hooks/useRestriction";
import { useSheet } from "@/hooks/useSheet";

function RestrictionCard({ restrictedUntil, hasPin }: Restriction): ReactElement {
  const { t } = useTranslation();
  const pinSheet = useSheet();
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={ShieldAlert} tone="amber" size={52} />
        <Column grow>
          <Text role="heading" variant="title">
            {t("security.simChangedTitle")}
          </Text>
        </Column>
      </Row>
      <Text color="muted">{t("security.simChangedMessage")}</Text>
      {restrictedUntil && <WaitNotice endsAt={restrictedUntil} />}
      {hasPin && <Button label={t("security.unlockWithPin")} onPress={pinSheet.open} />}
      <Sheet {...pinSheet.controls}>
        <PinEntry
          title={t("pin.enterTitle")}
          message={t("security.unlockWithPinMessage")}
          submitPin={(pin) => verifyPin({ pin }).then(endRestriction)}
        />
      </Sheet>
    </Card>
  );
}

/** Everything that a session can use in the 24 hours after a SIM change. */
export function RestrictedScreen(): ReactElement {
  const { t } = useTranslation();
  const restriction = useRestriction();
  const packages = restriction.data?.packages;
  const segments: string[] = useSegments();
  const [isTab] = useState(segments.includes("(tabs)"));
  return (
    <ScrollScreen header={<Header title="Navo" isRoot={isTab} />} onRefresh={restriction.refetch}>
      <CachedDataNotice query={restriction} />
      <QueryView query={restriction}>{(data) => <RestrictionCard {...data} />}</QueryView>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Phone} tone="blue" />}
          title={t("security.makeCall")}
          onPress={() => router.navigate("/calls")}
        />
        <ListRow
          leading={<IconTile icon={MessageCircle} tone="green" />}
          title={t("chat.title")}
          onPress={() => router.push("/chat")}
        />
        <ListRow
          leading={<IconTile icon={LogOut} tone="red" />}
          title={t("more.signOut")}
          titleColor="red"
          onPress={() => void signOut()}
        />
      </ListCard>
      {packages && <SectionHeader title={t("lines.packages")} />}
      {packages &&
        PACKAGE_TYPES.map((type) => (
          <PackageCard
            key={type}
            type={type}
            packages={packages.filter((item) => item.type === type)}
            forecast={undefined}
          />
        ))}
    </ScrollScreen>
  );
}
