import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { createQuote } from "@/api/generated/endpoints";
import type { Quote } from "@/api/generated/endpoints.schemas";
import { Hero, TitleBar } from "@/components/Header";
import { LargeAmount } from "@/components/LargeAmount";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { useHome } from "@/features/lines/useHome";
import { PayButton } from "@/features/payment/PayButton";
import { useBalanceMask } from "@/hooks/useBalanceMask";
import { useColors } from "@/hooks/useColors";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatNumber, isPositiveAmount } from "@/utils/amounts";

import { CashbackHistory } from "./CashbackHistory";
import { CashbackRates } from "./CashbackRates";

function quoteTransfer(amount: string): Promise<Quote> {
  return createQuote({ source: { type: "cashback" }, destination: { type: "wallet" }, amount });
}

export function CashbackScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const maskBalance = useBalanceMask();
  const balance = useHome().data?.wallet.cashbackBalance;
  const [section, setSection] = useState<"accruals" | "rates">("accruals");
  const hero = (
    <Hero>
      <TitleBar title={t("common.cashback")} />
      <Column align="center">
        {balance ? (
          <LargeAmount isOnHeader text={maskBalance(formatNumber(balance))} />
        ) : (
          <Skeleton width={150} height={44} isOnHeader />
        )}
      </Column>
      {isPositiveAmount(balance) && (
        <PayButton
          label={t("cashback.transfer")}
          input={balance}
          fetchQuote={quoteTransfer}
          style={!isOnline && { backgroundColor: colors.headerFill }}
        />
      )}
      <SegmentedControl
        isOnHeader
        options={[
          { value: "accruals", label: t("cashback.accruals") },
          { value: "rates", label: t("cashback.rates") },
        ]}
        value={section}
        onChange={setSection}
      />
    </Hero>
  );
  return (
    <Screen header={hero}>
      {section === "accruals" ? (
        <CashbackHistory onShowRates={() => setSection("rates")} />
      ) : (
        <CashbackRates />
      )}
    </Screen>
  );
}
