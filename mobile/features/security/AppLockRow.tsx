import { useMutation } from "@tanstack/react-query";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { Switch } from "@/components/Switch";
import { storedIsAppLockEnabled } from "@/hooks/useAppLock";
import { useServices } from "@/context/environment";
import { useStoredValue } from "@/hooks/useStoredValue";
import { showErrorToast } from "@/utils/toasts";

export function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { deviceSecurity } = useServices();
  const isEnabled = useStoredValue(storedIsAppLockEnabled);
  const change = useMutation({
    mutationFn: async (shouldEnable: boolean) => {
      if (!(await deviceSecurity.canAuthenticate())) {
        showErrorToast(t("security.noScreenLock"));
      } else if (await deviceSecurity.authenticate(t("security.appLock"), t("common.cancel"))) {
        await storedIsAppLockEnabled.set(shouldEnable);
      }
    },
    onError: () => showErrorToast(t("common.unexpectedError")),
  });
  return (
    <ListRow
      leading={<IconTile icon={FingerprintPattern} tone="green" />}
      title={t("security.appLock")}
      subtitle={t("security.appLockHint")}
      trailing={
        <Switch
          label={t("security.appLock")}
          isOn={isEnabled}
          isDisabled={change.isPending}
          onChange={(value) => change.mutate(value)}
        />
      }
    />
  );
}
