import type { ReactElement } from "react";

import { PushListener } from "@/features/notifications/PushListener";
import { ActiveLineGuard } from "@/features/lines/ActiveLineGuard";
import { CallHost } from "@/features/calls/CallHost";
import { ChatSync } from "@/features/chat/ChatSync";
import { PaymentRecovery } from "@/features/payment/PaymentRecovery";
import { PinConfirmationSheet } from "@/features/security/PinConfirmationSheet";
import { renderRestrictionGate } from "@/features/security/RestrictionGate";
import { AppStack } from "@/features/shell/AppStack";
import { LiveUpdates } from "@/features/shell/LiveUpdates";

export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <CallHost>
        <AppStack screenLayout={renderRestrictionGate} />
      </CallHost>
      <LiveUpdates />
      <PaymentRecovery />
      <ChatSync />
      <ActiveLineGuard />
      <PushListener />
      <PinConfirmationSheet />
    </>
  );
}
