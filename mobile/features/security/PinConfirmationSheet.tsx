import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { finishPinRequest, useAccess } from "@/api/access";
import { verifyPin } from "@/api/generated/endpoints";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { PinEntry } from "@/features/payment/PinEntry";

function cancelPinRequest(): void {
  finishPinRequest(false);
}

/** Opens when a request needs the session's first PIN entry. The request is then sent again. */
export function PinConfirmationSheet(): ReactElement {
  const { t } = useTranslation();
  const isOpen = useAccess((state) => state.resolvePinRequest !== null);
  useEffect(() => cancelPinRequest, []);
  return (
    <Sheet isOpen={isOpen} onClose={cancelPinRequest}>
      <PinEntry
        title={t("pin.enterTitle")}
        message={t("security.newDeviceMessage")}
        submitPin={(pin) => verifyPin({ pin }).then(() => finishPinRequest(true))}
      />
      <Text variant="caption" color="muted" align="center">
        {t("security.forgotHint")}
      </Text>
      <Button variant="secondary" label={t("common.cancel")} onPress={cancelPinRequest} />
    </Sheet>
  );
}
