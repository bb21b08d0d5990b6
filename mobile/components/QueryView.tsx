import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/api/errors";

import { ListSkeleton } from "./Skeleton";
import { StateView } from "./StateView";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch: () => unknown };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** A query's data whenever there is any; otherwise its skeleton, or its error with Retry. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton ?? <ListSkeleton />;
  return (
    <StateView
      icon={CloudAlert}
      tone="red"
      title={t("common.loadFailed")}
      message={query.error.message}
      action={{ label: t("common.retry"), onPress: () => query.refetch() }}
    />
  );
}
