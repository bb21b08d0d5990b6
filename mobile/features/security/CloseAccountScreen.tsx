import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Clock from "lucide-react-native/icons/clock";
import Gift from "lucide-react-native/icons/gift";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { closeAccount, useGetClosureStatus } from "@/api/generated/endpoints";
import type { ClosureStatus } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { ListSkeleton } from "@/components/Skeleton";
import { closeSession } from "@/context/session";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import { formatMoney, isPositiveAmount } from "@/utils/amounts";
import { showSuccessToast } from "@/utils/toasts";

const CONSEQUENCES = [
  { name: "erased", icon: Trash, tone: "red" },
  { name: "kept", icon: Archive, tone: "neutral" },
  { name: "line", icon: Smartphone, tone: "green" },
] as const;

function isClosable({ balance, cashbackBalance, hasPendingTransactions }: ClosureStatus): boolean {
  return !hasPendingTransactions && ![balance, cashbackBalance].some(isPositiveAmount);
}

function RequiredSteps(status: ClosureStatus): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("security.close.first")} />
      <ListCard>
        {isPositiveAmount(status.cashbackBalance) && (
          <ListRow
            leading={<IconTile icon={Gift} tone="amber" />}
            title={t("security.close.moveCashback")}
            subtitle={formatMoney(status.cashbackBalance)}
            onPress={() => router.push("/cashback")}
          />
        )}
        {isPositiveAmount(status.balance) && (
          <ListRow
            leading={<IconTile icon={Wallet} tone="amber" />}
            title={t("security.close.emptyWallet")}
            subtitle={formatMoney(status.balance)}
            onPress={() => router.push("/top-up")}
          />
        )}
        {status.hasPendingTransactions && (
          <ListRow
            leading={<IconTile icon={Clock} tone="amber" />}
            title={t("security.close.waitForPayments")}
            onPress={() => router.navigate("/history")}
          />
        )}
      </ListCard>
    </>
  );
}

export function CloseAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const status = useGetClosureStatus({ query: { staleTime: 0 } });
  const closure = useMutation({
    mutationFn: () => closeAccount().then(closeSession),
    onSuccess: () => showSuccessToast(t("security.close.done")),
    onError: () => void status.refetch(),
  });
  return (
    <ScrollScreen
      header={<Header title={t("security.close.title")} />}
      onRefresh={status.refetch}
      footer={
        <Button
          variant="danger"
          label={t("security.close.title")}
          isDisabled={!isOnline || !status.data || !isClosable(status.data)}
          onPress={sheet.open}
        />
      }
    >
      <CachedDataNotice query={status} />
      <QueryView isSection query={status} skeleton={<ListSkeleton rowCount={1} />}>
        {(data) => !isClosable(data) && <RequiredSteps {...data} />}
      </QueryView>
      <SectionHeader title={t("security.close.consequences")} />
      <ListCard>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`security.close.${name}Title`)}
            subtitle={t(`security.close.${name}Message`)}
          />
        ))}
      </ListCard>
      <ConfirmSheet
        {...sheet.controls}
        title={t("security.close.confirmTitle")}
        message={t("security.close.confirmMessage")}
        error={closure.error}
        action={{
          variant: "danger",
          label: t("security.close.confirm"),
          isLoading: closure.isPending,
          onPress: () => closure.mutate(),
        }}
      />
    </ScrollScreen>
  );
}
