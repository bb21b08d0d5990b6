import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { StateView } from "@/components/StateView";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { TransactionList } from "./TransactionList";
import { useHistory } from "./useHistory";

const SearchResults = memo(function SearchResults({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  const emptyState = (
    <StateView
      icon={SearchX}
      title={t("history.noMatchTitle")}
      message={t("history.noMatchMessage")}
    />
  );
  return <TransactionList query={useHistory({ search })} empty={emptyState} />;
});

export function HistorySearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  return (
    <Screen
      header={
        <Header title={t("history.search")}>
          <SearchField
            autoFocus
            label={t("history.searchLabel")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Header>
      }
    >
      {search ? (
        <SearchResults search={search} />
      ) : (
        <StateView
          icon={Search}
          title={t("history.searchPromptTitle")}
          message={t("history.searchPromptMessage")}
        />
      )}
    </Screen>
  );
}
