import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { useGetTransaction } from "@/api/generated/endpoints";
import { playErrorHaptic, playSuccessHaptic } from "@/utils/haptics";

import { TransactionScreen } from "./TransactionScreen";

export function ReceiptScreen(): ReactElement {
  const status = useGetTransaction(useLocalSearchParams<{ id: string }>().id).data?.status;
  useEffect(() => {
    if (status === "success") playSuccessHaptic();
    if (status === "failed") playErrorHaptic();
  }, [status]);
  return <TransactionScreen isReceipt />;
}
