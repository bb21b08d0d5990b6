import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Search from "lucide-react-native/icons/search";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/Chip";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { StateView } from "@/components/StateView";

import { MonthCard } from "./MonthCard";
import { getCurrentMonth } from "./months";
import type { Category } from "./segments";
import { TransactionList } from "./TransactionList";
import { useHistory } from "./useHistory";
import { useStatementSharing } from "./useStatementSharing";

interface CategoryChipsProps {
  categories: Category[];
  selectedCategory: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

function CategoryChips({
  categories,
  selectedCategory,
  onChange,
}: CategoryChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const choices = [...new Set(selectedCategory ? [...categories, selectedCategory] : categories)];
  if (choices.length === 0) return null;
  return (
    <ChipRow>
      {[undefined, ...choices].map((category) => (
        <Chip
          key={category ?? "all"}
          label={category ? t(`common.categories.${category}`) : t("common.all")}
          isSelected={category === selectedCategory}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  // Null follows the calendar, so a tab that stays open moves on to the next month.
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const [category, setCategory] = useState<Category>();
  const month = selectedMonth ?? getCurrentMonth();
  const wholeMonth = useHistory({ month });
  const filteredMonth = useHistory({ month, category });
  const statement = useStatementSharing(month);
  const categories = wholeMonth.data?.pages[0]?.totals.map((item) => item.category) ?? [];

  const actions = (
    <>
      <IconButton
        icon={Search}
        label={t("history.search")}
        onPress={() => router.push("/history-search")}
      />
      <IconButton
        icon={Download}
        label={t("history.downloadStatement")}
        isLoading={statement.isSharing}
        onPress={statement.share}
      />
    </>
  );
  const listHeader = (
    <>
      <CachedDataNotice query={filteredMonth} />
      <MonthCard
        month={month}
        category={category}
        history={wholeMonth}
        onChangeMonth={(newMonth) =>
          setSelectedMonth(newMonth < getCurrentMonth() ? newMonth : null)
        }
        onSelectCategory={(selected) => setCategory(selected === category ? undefined : selected)}
      />
      <CategoryChips categories={categories} selectedCategory={category} onChange={setCategory} />
    </>
  );
  return (
    <Screen header={<Header isRoot title={t("history.title")} actions={actions} />}>
      <TransactionList
        query={filteredMonth}
        header={listHeader}
        empty={
          <StateView
            icon={ReceiptText}
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
            secondaryAction={{
              label: t("history.emptyAction"),
              onPress: () => router.push("/providers"),
            }}
          />
        }
      />
    </Screen>
  );
}
