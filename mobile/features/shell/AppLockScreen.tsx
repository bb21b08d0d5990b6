import { useMutation } from "@tanstack/react-query";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "@/components/Header";
import { ScrollScreen } from "@/components/Screen";
import { StateView } from "@/components/StateView";
import { useServices } from "@/context/environment";
import { signOut } from "@/context/session";

export function AppLockScreen({ onUnlocked }: { onUnlocked: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deviceSecurity } = useServices();
  const { mutate: authenticate } = useMutation({
    mutationFn: () => deviceSecurity.authenticate(t("security.unlockPrompt"), t("common.cancel")),
    onSuccess: (isAuthenticated) => isAuthenticated && onUnlocked(),
  });
  useEffect(() => authenticate(), [authenticate]);
  return (
    <ScrollScreen header={<Header title="Navo" isRoot />}>
      <StateView
        icon={FingerprintPattern}
        tone="amber"
        title={t("security.lockedTitle")}
        message={t("security.lockedMessage")}
        action={{ label: t("security.unlock"), onPress: () => authenticate() }}
        secondaryAction={{ label: t("more.signOut"), onPress: () => void signOut() }}
      />
    </ScrollScreen>
  );
}
