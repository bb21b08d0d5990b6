import type { ReactElement } from "react";

import { PaymentRecovery } from "@/features/payment/PaymentRecovery";
import { AppStack } from "@/features/shell/AppStack";
import { LiveUpdates } from "@/features/shell/LiveUpdates";

export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactElement {
  return (
    <>
      <AppStack />
      <LiveUpdates />
      <PaymentRecovery />
    </>
  );
}
