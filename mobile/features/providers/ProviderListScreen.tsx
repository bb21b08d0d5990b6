import { router, useLocalSearchParams } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useListProviders } from "@/api/generated/endpoints";
import { type Provider, ProviderCategory } from "@/api/generated/endpoints.schemas";
import { Badge } from "@/components/Badge";
import { CategoryTile } from "@/components/CategoryTile";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { GroupedList } from "@/components/GroupedList";
import { Header } from "@/components/Header";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { StateView } from "@/components/StateView";
import { formatNumber, isPositiveAmount } from "@/utils/amounts";
import { normalizeSearchText } from "@/utils/search";

function ProviderRow({ provider }: { provider: Provider }): ReactElement {
  const { t } = useTranslation();
  const percent = formatNumber(Number(provider.cashbackPercent));
  const cashbackBadge = isPositiveAmount(provider.cashbackPercent) ? (
    <Badge tone="green" label={t("providers.cashbackRate", { percent })} />
  ) : undefined;
  return (
    <ListRow
      title={provider.name}
      leading={<CategoryTile category={provider.category} />}
      footer={cashbackBadge}
      onPress={() => router.push(`/providers/${provider.id}`)}
    />
  );
}

export function ProviderListScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ category?: string }>();
  const category = Object.values(ProviderCategory).find((value) => value === params.category);
  const providers = useListProviders();
  const [searchText, setSearchText] = useState("");

  const getCategoryName = useCallback(
    (provider: Provider) => t(`common.categories.${provider.category}`),
    [t],
  );
  const getGroupTitle = useCallback(
    (provider: Provider) => (category ? "" : getCategoryName(provider)),
    [category, getCategoryName],
  );
  const matches = useMemo(() => {
    const needle = normalizeSearchText(searchText);
    return (providers.data ?? [])
      .filter((provider) => !category || provider.category === category)
      .filter((provider) =>
        normalizeSearchText(`${provider.name} ${getCategoryName(provider)}`).includes(needle),
      );
  }, [providers.data, category, searchText, getCategoryName]);

  function showAllProviders(): void {
    setSearchText("");
    router.setParams({ category: undefined });
  }

  const emptyState = (
    <StateView
      icon={SearchX}
      title={t("providers.noMatchTitle")}
      message={t("providers.noMatchMessage")}
      secondaryAction={{ label: t("providers.all"), onPress: showAllProviders }}
    />
  );
  return (
    <Screen
      header={
        <Header title={category ? t(`common.categories.${category}`) : t("providers.all")}>
          <SearchField
            label={t("providers.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </Header>
      }
    >
      <GroupedList
        items={matches}
        getGroupTitle={getGroupTitle}
        renderItem={(provider) => <ProviderRow provider={provider} />}
        header={<ConnectionBanner />}
        empty={<QueryView query={providers}>{() => emptyState}</QueryView>}
        onRefresh={providers.refetch}
      />
    </Screen>
  );
}
