import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Transaction } from "@/api/generated/endpoints.schemas";
import { Notice } from "@/components/Notice";
import { TextLink } from "@/components/TextLink";

import { getResult, RESULT_STYLES } from "./results";

interface ResultNoticeProps {
  transaction: Transaction;
  onRefresh: () => void;
}

/** Explains every result but success. */
export function ResultNotice({ transaction, onRefresh }: ResultNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const result = getResult(transaction);
  if (result === "success" || result === "received") return null;
  if (result === "failed") {
    return <Notice tone="red" message={transaction.failureReason ?? t("common.unexpectedError")} />;
  }
  const { tone, icon } = RESULT_STYLES[result];
  const refreshLink = result === "checkLater" && (
    <TextLink label={t("payment.checkAgain")} onPress={onRefresh} />
  );
  return (
    <Notice
      tone={tone}
      icon={icon}
      message={t(`payment.explanations.${result}`)}
      trailing={refreshLink}
    />
  );
}
