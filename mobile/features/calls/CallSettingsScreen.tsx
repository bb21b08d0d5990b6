import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  getGetDiscoverabilityQueryKey,
  useGetDiscoverability,
  useListBlockedCallers,
  useUpdateDiscoverability,
} from "@/api/generated/endpoints";
import { queryClient } from "@/api/queryClient";
import { Avatar } from "@/components/Avatar";
import { ListCard } from "@/components/Card";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { ListRow } from "@/components/ListRow";
import { ErrorNotice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { ListSkeleton } from "@/components/Skeleton";
import { Switch } from "@/components/Switch";
import { TextLink } from "@/components/TextLink";
import { useNameLookup } from "@/features/contacts/useContacts";

import { useBlocking } from "./useBlocking";

function DiscoverabilityCard({ isDiscoverable }: { isDiscoverable: boolean }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateDiscoverability({
    mutation: {
      onSuccess: (data) => queryClient.setQueryData(getGetDiscoverabilityQueryKey(), data),
    },
  });
  const title = t("calls.settings.discoverable");
  const toggle = (
    <Switch
      label={title}
      isOn={update.isPending ? update.variables.data.isDiscoverable : isDiscoverable}
      isDisabled={update.isPending}
      onChange={(value) => update.mutate({ data: { isDiscoverable: value } })}
    />
  );
  return (
    <>
      <ListCard>
        <ListRow title={title} subtitle={t("calls.settings.discoverableHint")} trailing={toggle} />
      </ListCard>
      <ErrorNotice error={update.error} />
    </>
  );
}

function BlockedCallers(): ReactElement {
  const { t } = useTranslation();
  const getName = useNameLookup();
  const blockedCallers = useListBlockedCallers();
  const blocking = useBlocking();
  const renderCaller = ({ msisdn }: { msisdn: string }): ReactElement => (
    <ListRow
      key={msisdn}
      leading={<Avatar name={getName(msisdn)} />}
      title={getName(msisdn)}
      trailing={
        <TextLink
          label={t("calls.unblock")}
          isDisabled={blocking.isPending}
          onPress={() => blocking.mutate({ msisdn, isBlocked: false })}
        />
      }
    />
  );
  return (
    <>
      <SectionHeader title={t("calls.settings.blocked")} />
      <ErrorNotice error={blocking.error} />
      <QueryView query={blockedCallers} skeleton={<ListSkeleton rowCount={2} />}>
        {(callers) => (
          <ListCard>
            {callers.map(renderCaller)}
            {callers.length === 0 && (
              <ListRow
                title={t("calls.settings.noBlocked")}
                subtitle={t("calls.settings.noBlockedHint")}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}

export function CallSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const discoverability = useGetDiscoverability();
  // Starts the request of the blocked list, which mounts only after `discoverability` loads.
  useListBlockedCallers();
  return (
    <ScrollScreen header={<Header title={t("calls.settings.title")} />}>
      <CachedDataNotice query={discoverability} />
      <QueryView query={discoverability} skeleton={<ListSkeleton rowCount={3} />}>
        {({ isDiscoverable }) => (
          <>
            <DiscoverabilityCard isDiscoverable={isDiscoverable} />
            <BlockedCallers />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
