import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useListCards } from "@/api/generated/endpoints";
import { ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { SectionHeader } from "@/components/SectionHeader";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { Touchable } from "@/components/Touchable";
import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { CARD_FACE_HEIGHT, CardFace } from "@/features/payment/CardFace";
import { describeExpiry, formatCardName } from "@/features/payment/cardNumbers";
import { useIsOnline } from "@/hooks/useIsOnline";

function openNewCard(): void {
  router.push("/cards/new");
}

export function CardCarousel(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: cards, error, refetch } = useListCards();
  if (!cards && !isOnline) return null;

  function renderCards(): ReactElement {
    if (!cards && error) return <ErrorNotice error={error} onRetry={() => void refetch()} />;
    if (!cards) {
      return (
        <SkeletonGroup>
          <Skeleton width="100%" height={CARD_FACE_HEIGHT} radius={RADII.card} />
        </SkeletonGroup>
      );
    }
    if (cards.length === 0) {
      return (
        <ListCard>
          <ListRow
            leading={<IconTile icon={Plus} tone="green" />}
            title={t("cards.add")}
            subtitle={t("cards.emptyMessage")}
            isDisabled={!isOnline}
            onPress={openNewCard}
          />
        </ListCard>
      );
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {cards.map((card) => (
          <Touchable
            key={card.id}
            label={`${formatCardName(card)}, ${describeExpiry(card)}`}
            onPress={() => router.push("/cards")}
          >
            <CardFace card={card} />
          </Touchable>
        ))}
      </ScrollView>
    );
  }

  const addAction = { label: t("cards.add"), isDisabled: !isOnline, onPress: openNewCard };
  return (
    <>
      <SectionHeader title={t("cards.title")} action={cards?.length ? addAction : undefined} />
      {renderCards()}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
});
