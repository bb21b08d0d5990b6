import { useLocalSearchParams } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSearchFines } from "@/api/generated/endpoints";
import type { FineSearch } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Header } from "@/components/Header";
import { ErrorNotice, Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { StateView } from "@/components/StateView";
import { usePrimaryHome } from "@/features/lines/useHome";
import { openReceipt } from "@/features/payment/openReceipt";
import { PaymentLayout } from "@/features/payment/PaymentLayout";
import { SourceSelector, useSource } from "@/features/payment/SourceSelector";
import { cacheTransaction } from "@/features/payment/transactionCache";
import { hasQuoteExpired } from "@/features/payment/useQuote";
import { useSheet } from "@/hooks/useSheet";
import { formatMoney, isPositiveAmount, sumAmounts } from "@/utils/amounts";
import { goBack } from "@/utils/navigation";

import { FineChecklist } from "./FineChecklist";
import { FineConfirmationSheet } from "./FineConfirmationSheet";
import { type FineResult, FineResults } from "./FineResults";
import { sumQuotes, useFineQuotes } from "./useFineQuotes";

interface FineSelectionProps {
  search: FineSearch;
  onPaid: (results: FineResult[]) => void;
}

function FineSelection({ search: { number, fines }, onPaid }: FineSelectionProps): ReactElement {
  const { t } = useTranslation();
  const [selectedNumbers, setSelectedNumbers] = useState<string[]>([]);
  const [source, setSource] = useSource();
  const sheet = useSheet();
  const unpaidFines = fines.filter((fine) => fine.status === "unpaid");
  const selectedFines = unpaidFines.filter((fine) => selectedNumbers.includes(fine.decreeNo));
  const areAllSelected = selectedFines.length === unpaidFines.length;
  const quotes = useFineQuotes(source, selectedFines);

  const total = sumQuotes(quotes.items, "total");
  const balance = usePrimaryHome().data?.wallet.balance;
  const shortfall = source.type === "wallet" && balance ? sumAmounts([total, `-${balance}`]) : "0";
  const isShortOfFunds = isPositiveAmount(shortfall);

  function openConfirmation(): void {
    if (quotes.items.some(({ quote }) => hasQuoteExpired(quote))) quotes.refetch();
    sheet.open();
  }

  const selectAllAction = {
    label: t(areAllSelected ? "common.clear" : "fines.selectAll"),
    onPress: () => setSelectedNumbers(areAllSelected ? [] : fines.map((fine) => fine.decreeNo)),
  };
  const errorNotice = isShortOfFunds ? (
    <Notice tone="red" message={t("payment.shortfall", { amount: formatMoney(shortfall) })} />
  ) : (
    <ErrorNotice error={quotes.error} onRetry={quotes.refetch} />
  );
  return (
    <PaymentLayout
      title={t("fines.title")}
      subtitle={number}
      totals={quotes.items.length > 0 ? { fee: sumQuotes(quotes.items, "fee"), total } : undefined}
      errorNotice={errorNotice}
      isLoading={quotes.isLoading}
      isShortOfFunds={isShortOfFunds}
      isConfirming={sheet.controls.isOpen}
      onConfirm={openConfirmation}
    >
      <SectionHeader
        title={t("fines.count", { count: fines.length })}
        action={unpaidFines.length > 1 ? selectAllAction : undefined}
      />
      <FineChecklist
        fines={fines}
        selectedNumbers={selectedNumbers}
        onChange={setSelectedNumbers}
      />
      <SourceSelector source={source} onChange={setSource} quote={{ isShortOfFunds }} />
      <FineConfirmationSheet {...sheet.controls} quotes={quotes} onPaid={onPaid} />
    </PaymentLayout>
  );
}

export function FineListScreen(): ReactElement {
  const { t } = useTranslation();
  const { number } = useLocalSearchParams<{ number: string }>();
  const [results, setResults] = useState<FineResult[]>();
  const search = useSearchFines({ number }, { query: { staleTime: 0, enabled: !results } });

  function showResults(paidFines: FineResult[]): void {
    const [first] = paidFines;
    if (paidFines.length === 1 && first && "transaction" in first) {
      openReceipt(first.transaction);
      return;
    }
    void refreshAccountData();
    for (const result of paidFines) {
      if ("transaction" in result) cacheTransaction(result.transaction);
    }
    setResults(paidFines);
  }

  if (results) return <FineResults results={results} />;
  if (search.data?.fines.length) return <FineSelection search={search.data} onPaid={showResults} />;
  return (
    <ScrollScreen
      header={<Header title={t("fines.title")} subtitle={number} />}
      onRefresh={search.refetch}
    >
      {/* A cached "no fines" could hide a new fine, so only a fresh answer is shown. */}
      <QueryView
        query={{ ...search, data: search.isFetching || search.isError ? undefined : search.data }}
      >
        {() => (
          <StateView
            icon={CircleCheck}
            tone="green"
            title={t("fines.emptyTitle")}
            message={t("fines.emptyMessage", { number })}
            secondaryAction={{ label: t("fines.searchAgain"), onPress: goBack }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
