import { router } from "expo-router";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { changePin, useGetPinStatus, verifyPin } from "@/api/generated/endpoints";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ScrollScreen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { NewPinEntry } from "@/features/payment/PinEntry";
import { PinPrompt } from "@/features/payment/PinPrompt";
import { goBack } from "@/utils/navigation";
import { showSuccessToast } from "@/utils/toasts";

/** Creates the wallet PIN, or changes it. */
export function PinScreen(): ReactElement {
  const { t } = useTranslation();
  const [currentPin, setCurrentPin] = useState<string>();
  const status = useGetPinStatus({ query: TRANSIENT_QUERY_OPTIONS });

  function reportSaved(): void {
    showSuccessToast(t("pin.saved"));
    goBack();
  }

  return (
    <ScrollScreen header={<Header title={t("pin.title")} />}>
      <ConnectionBanner />
      {!status.isLoadingError && (
        <Column align="center" style={{ marginTop: 16 }}>
          <IconTile icon={LockKeyhole} tone="amber" size={52} />
        </Column>
      )}
      {currentPin ? (
        <NewPinEntry
          title={t("pin.newTitle")}
          message={t("pin.createMessage")}
          submitPin={(newPin) => changePin({ currentPin, newPin }).then(reportSaved)}
        />
      ) : (
        <PinPrompt
          message={t("pin.changeMessage")}
          submitPin={(pin) => verifyPin({ pin }).then(() => setCurrentPin(pin))}
          onCreated={reportSaved}
        />
      )}
      {status.data?.isSet && !currentPin && (
        <Button
          variant="link"
          label={t("pin.reset.forgot")}
          onPress={() => router.replace("/pin-reset")}
        />
      )}
    </ScrollScreen>
  );
}
