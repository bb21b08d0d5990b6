import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { revokeLineGrant, useListLineGrants } from "@/api/generated/endpoints";
import type { LineGrant } from "@/api/generated/endpoints.schemas";
import { Avatar } from "@/components/Avatar";
import { Card, ListCard } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { SectionHeader } from "@/components/SectionHeader";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { useConfirmedRequest } from "@/hooks/useConfirmedRequest";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatShortDate } from "@/utils/dates";
import { formatMsisdn } from "@/utils/phoneNumbers";

/** The accounts that have linked the user's own line. */
export function LineGrants(): ReactElement {
  const { t } = useTranslation();
  const grants = useListLineGrants({ query: { staleTime: 0 } });
  const isCached = !useIsOnline() && grants.data !== undefined;
  const revocation = useConfirmedRequest((grant: LineGrant) => revokeLineGrant(grant.id));

  function renderGrant(grant: LineGrant): ReactElement {
    const since = t("lines.grantedOn", { date: formatShortDate(grant.createdAt) });
    return (
      <ListRow
        key={grant.id}
        leading={<Avatar name={grant.name ?? ""} />}
        title={formatMsisdn(grant.msisdn)}
        subtitle={grant.name ? `${grant.name} · ${since}` : since}
        trailing={<TextLink label={t("lines.revoke")} onPress={() => revocation.open(grant)} />}
      />
    );
  }

  function renderGrants(): ReactElement | null {
    if (!grants.data) return grants.error ? null : <ListSkeleton rowCount={1} />;
    if (grants.data.items.length > 0)
      return <ListCard>{grants.data.items.map(renderGrant)}</ListCard>;
    return (
      <Card>
        <Text color="muted">{t("lines.noGrants")}</Text>
      </Card>
    );
  }

  return (
    <>
      <SectionHeader title={t("lines.grants")} />
      {!isCached && <ErrorNotice error={grants.error} onRetry={() => void grants.refetch()} />}
      {renderGrants()}
      {revocation.item && (
        <ConfirmSheet
          {...revocation.sheetProps}
          title={t("lines.revokeTitle")}
          message={t("lines.revokeMessage", { number: formatMsisdn(revocation.item.msisdn) })}
          action={{ ...revocation.actionProps, variant: "danger", label: t("lines.revokeAction") }}
        />
      )}
    </>
  );
}
