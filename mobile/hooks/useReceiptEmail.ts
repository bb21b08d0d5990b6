import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { sendReceiptEmail } from "@/api/generated/endpoints";
import { showErrorToast, showSuccessToast } from "@/utils/toasts";

/** Mails a transaction's receipt to the account's address, and asks for one if it has none. */
export function useReceiptEmail(transactionId: string): { send: () => void; isSending: boolean } {
  const { t } = useTranslation();
  const request = useMutation({
    mutationFn: () => sendReceiptEmail(transactionId),
    onSuccess: ({ email }) => showSuccessToast(t("more.receiptSent", { email })),
    onError: (error) => {
      if (error.code === "email_missing") router.push("/profile/email");
      else showErrorToast(error.message);
    },
  });
  return { send: () => request.mutate(), isSending: request.isPending };
}
