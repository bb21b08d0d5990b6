import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getListCardsQueryKey, removeCard, useListCards } from "@/api/generated/endpoints";
import type { Card as BankCard } from "@/api/generated/endpoints.schemas";
import { queryClient } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { StateView } from "@/components/StateView";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/theme";
import { CARD_FACE_HEIGHT, CardFace } from "@/features/payment/CardFace";
import { formatCardName } from "@/features/payment/cardNumbers";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";

function SavedCard({ card }: { card: BankCard }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const removalSheet = useSheet();
  const removal = useMutation({
    mutationFn: () => removeCard(card.id),
    onSuccess: removalSheet.controls.onClose,
    onSettled: () => queryClient.invalidateQueries({ queryKey: getListCardsQueryKey() }),
  });
  const name = formatCardName(card);
  return (
    <Card>
      <CardFace card={card} />
      <Row gap={12}>
        <Column grow>
          <Text weight="semibold">{card.issuerName}</Text>
          <Text variant="caption" color="muted">
            {card.holder}
          </Text>
        </Column>
        <IconButton
          icon={Trash}
          color="red"
          label={t("cards.removeCard", { card: name })}
          isDisabled={!isOnline}
          onPress={removalSheet.open}
        />
      </Row>
      {card.isExpired && <Notice tone="amber" message={t("cards.expiredMessage")} />}
      <ConfirmSheet
        {...removalSheet.controls}
        title={t("cards.removeTitle")}
        message={t("cards.removeMessage", { card: name })}
        error={removal.error}
        action={{
          label: t("cards.remove"),
          variant: "danger",
          isLoading: removal.isPending,
          onPress: () => removal.mutate(),
        }}
      />
    </Card>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="100%" height={CARD_FACE_HEIGHT} radius={RADII.card} />
        <Skeleton width="45%" height={14} />
        <Skeleton width="30%" height={11} />
      </Card>
    </SkeletonGroup>
  );
}

export function CardListScreen(): ReactElement {
  const { t } = useTranslation();
  const cards = useListCards();
  const addAction = {
    label: t("cards.add"),
    icon: Plus,
    isDisabled: !useIsOnline(),
    onPress: () => router.push("/cards/new"),
  };
  return (
    <ScrollScreen
      header={<Header title={t("cards.title")} />}
      footer={cards.data?.length ? <Button {...addAction} /> : undefined}
      onRefresh={cards.refetch}
    >
      <ConnectionBanner />
      <QueryView query={cards} skeleton={<CardSkeleton />}>
        {(items) =>
          items.length > 0 ? (
            items.map((card) => <SavedCard key={card.id} card={card} />)
          ) : (
            <StateView
              icon={CreditCard}
              title={t("cards.emptyTitle")}
              message={t("cards.emptyMessage")}
              action={addAction}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
