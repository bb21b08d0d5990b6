import CircleCheck from "lucide-react-native/icons/circle-check";
import Globe from "lucide-react-native/icons/globe";
import Search from "lucide-react-native/icons/search";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ErrorNotice, Notice } from "@/components/Notice";
import type { FormQuery } from "@/hooks/useFormQuery";

import type { Recipient } from "./useRecipient";

interface RecipientNoticeProps {
  recipient: FormQuery<Recipient>;
  onTopUp: () => void;
}

export function RecipientNotice({ recipient, onTopUp }: RecipientNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { data, error } = recipient;
  if (recipient.isLoading)
    return <Notice tone="neutral" icon={Search} message={t("transfer.checking")} />;
  if (error?.code === "recipient_not_found") {
    return (
      <>
        <Notice isAnnounced tone="amber" message={error.message} />
        <Button
          isCompact
          variant="secondary"
          icon={Smartphone}
          label={t("transfer.topUpInstead")}
          onPress={onTopUp}
        />
      </>
    );
  }
  if (!data) return <ErrorNotice error={error} onRetry={recipient.refetch} />;
  return data.isForeign ? (
    <Notice isAnnounced tone="blue" icon={Globe} message={data.description} />
  ) : (
    <Notice isAnnounced tone="green" icon={CircleCheck} message={data.description} />
  );
}
