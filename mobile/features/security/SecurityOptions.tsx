import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import RotateCcwKey from "lucide-react-native/icons/rotate-ccw-key";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetPinReset } from "@/api/generated/endpoints";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { formatDateTime } from "@/utils/dates";

import { AppLockRow } from "./AppLockRow";

export function SecurityOptions(): ReactElement {
  const { t } = useTranslation();
  const effectiveAt = useGetPinReset({ query: { staleTime: 0 } }).data?.effectiveAt;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={KeyRound} tone="amber" />}
        title={t("pin.title")}
        onPress={() => router.push("/pin")}
      />
      <ListRow
        leading={<IconTile icon={RotateCcwKey} tone={effectiveAt ? "red" : "blue"} />}
        title={t(effectiveAt ? "pin.reset.pendingTitle" : "pin.reset.forgot")}
        subtitle={effectiveAt ? formatDateTime(effectiveAt) : undefined}
        onPress={() => router.push("/pin-reset")}
      />
      <AppLockRow />
    </ListCard>
  );
}
