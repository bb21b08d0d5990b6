import { router, useLocalSearchParams } from "expo-router";
import CreditCard from "lucide-react-native/icons/credit-card";
import Plus from "lucide-react-native/icons/plus";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wallet from "lucide-react-native/icons/wallet";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useListCards } from "@/api/generated/endpoints";
import type { Card, Source } from "@/api/generated/endpoints.schemas";
import { Button } from "@/components/Button";
import { DividedList, ListCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { Column } from "@/components/Stack";
import { FieldLabel } from "@/components/TextField";
import { TextLink } from "@/components/TextLink";
import { usePrimaryHome } from "@/features/lines/useHome";
import { useSheet } from "@/hooks/useSheet";
import { formatMoney } from "@/utils/amounts";

import { describeExpiry, formatCardName } from "./cardNumbers";
import { newCardResult } from "./screenResults";

type RowContent = Pick<ComponentProps<typeof ListRow>, "leading" | "title" | "subtitle">;

/** The user's choice; until then, the saved card that Repeat named, or `defaultSource`. */
export function useSource(
  defaultSource: Source = { type: "wallet" },
): [Source, (source: Source) => void] {
  const { sourceCardToken: cardToken } = useLocalSearchParams<{ sourceCardToken?: string }>();
  const [chosenSource, setChosenSource] = useState<Source>();
  const isCardUsable = useListCards().data?.some(
    (card) => card.token === cardToken && !card.isExpired,
  );
  const initialSource: Source = isCardUsable ? { type: "card", cardToken } : defaultSource;
  return [chosenSource ?? initialSource, setChosenSource];
}

function describeCard(card: Card): RowContent {
  return {
    leading: <IconTile icon={CreditCard} tone={card.isExpired ? "neutral" : "green"} />,
    title: formatCardName(card),
    subtitle: describeExpiry(card),
  };
}

interface SourceSelectorProps {
  source: Source;
  onChange: (source: Source) => void;
  quote: { isShortOfFunds: boolean };
  /** The balance that is offered beside the cards. */
  balanceType?: "wallet" | "phone_balance";
}

export function SourceSelector(props: SourceSelectorProps): ReactElement {
  const { source, onChange, quote, balanceType = "wallet" } = props;
  const { t } = useTranslation();
  const home = usePrimaryHome().data;
  const savedCards = useListCards();
  const sheet = useSheet();
  const [newCard, setNewCard] = useState<Card>();
  const cards = [
    ...(savedCards.data ?? []).filter((card) => card.id !== newCard?.id),
    ...(newCard ? [newCard] : []),
  ];
  const selectedCard = cards.find((card) => card.token === source.cardToken);

  const isWallet = balanceType === "wallet";
  const balanceRow: RowContent = {
    leading: <IconTile icon={isWallet ? Wallet : Smartphone} tone={isWallet ? "amber" : "green"} />,
    title: t(isWallet ? "common.wallet" : "common.phoneBalance"),
    subtitle: home && formatMoney(isWallet ? home.wallet.balance : home.line.phoneBalance),
  };

  function selectSource(selectedSource: Source): void {
    onChange(selectedSource);
    sheet.controls.onClose();
  }

  function enterNewCard(): void {
    sheet.controls.onClose();
    newCardResult.request((card) => {
      setNewCard(card);
      onChange({ type: "card", cardToken: card.token });
    });
  }

  return (
    <Column gap={6}>
      <FieldLabel>{t("payment.payFrom")}</FieldLabel>
      <ListCard>
        <ListRow
          {...(selectedCard ? describeCard(selectedCard) : balanceRow)}
          trailing={<TextLink label={t("common.change")} onPress={sheet.open} />}
        />
      </ListCard>
      {quote.isShortOfFunds && isWallet && (
        <Button
          isCompact
          variant="tinted"
          icon={Plus}
          label={t("payment.addMoney")}
          onPress={() => router.push("/add-money")}
        />
      )}
      <Sheet {...sheet.controls} title={t("payment.payFrom")}>
        <DividedList>
          <ListRow
            {...balanceRow}
            isSelected={source.type === balanceType}
            onPress={() => selectSource({ type: balanceType })}
          />
          {cards.map((card) => (
            <ListRow
              key={card.id}
              {...describeCard(card)}
              isSelected={card === selectedCard}
              isDisabled={card.isExpired}
              onPress={() => selectSource({ type: "card", cardToken: card.token })}
            />
          ))}
          <ListRow
            leading={<IconTile icon={Plus} tone="neutral" />}
            title={t("cards.newCard")}
            onPress={enterNewCard}
          />
        </DividedList>
        <ErrorNotice error={savedCards.error} onRetry={() => void savedCards.refetch()} />
      </Sheet>
    </Column>
  );
}
