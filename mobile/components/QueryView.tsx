import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/api/errors";

import { ErrorNotice } from "./Notice";
import { ListSkeleton } from "./Skeleton";
import { StateView } from "./StateView";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: ApiError | null; refetch: () => unknown };
  skeleton?: ReactElement;
  /** For one section of a screen, whose error is a notice instead of a whole page. */
  isSection?: boolean;
  children: (data: Data) => ReactNode;
}

/** A query's data whenever there is any; otherwise its skeleton, or its error with Retry. */
export function QueryView<Data>(props: QueryViewProps<Data>): ReactNode {
  const { query, skeleton, isSection, children } = props;
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton ?? <ListSkeleton />;
  if (isSection) return <ErrorNotice error={query.error} onRetry={() => query.refetch()} />;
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
