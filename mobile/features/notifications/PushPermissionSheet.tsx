import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useStoredValue } from "@/hooks/useStoredValue";
import { defineStoredValue } from "@/utils/storage";

import { usePushPermission } from "./usePushPermission";

const storedIsPushOffered = defineStoredValue({
  scope: "account",
  name: "isPushOffered",
  schema: z.boolean(),
  defaultValue: false,
});

function closeSheet(): void {
  void storedIsPushOffered.set(true);
}

/** Gives the reason before the system's prompt, once after sign-in. */
export function PushPermissionSheet(): ReactElement {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const isOffered = useStoredValue(storedIsPushOffered);
  return (
    <Sheet
      isOpen={permission === "undetermined" && !isOffered}
      onClose={closeSheet}
      title={t("notifications.offerTitle")}
    >
      <Text color="muted">{t("notifications.offerMessage")}</Text>
      <Button
        label={t("notifications.turnOn")}
        onPress={() => {
          closeSheet();
          void requestPermission();
        }}
      />
      <Button variant="secondary" label={t("notifications.notNow")} onPress={closeSheet} />
    </Sheet>
  );
}
