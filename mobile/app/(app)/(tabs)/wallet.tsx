import type { ReactElement } from "react";

import { SavedPayments } from "@/features/schedules/SavedPayments";
import { WalletScreen } from "@/features/wallet/WalletScreen";

export default function WalletRoute(): ReactElement {
  return (
    <WalletScreen>
      <SavedPayments />
    </WalletScreen>
  );
}
