import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { removeEmail, useGetProfile } from "@/api/generated/endpoints";
import type { Profile } from "@/api/generated/endpoints.schemas";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { ListSkeleton } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { usePrimaryHome } from "@/features/lines/useHome";
import { useConfirmedRequest } from "@/hooks/useConfirmedRequest";
import { useSheet } from "@/hooks/useSheet";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { NameSheet } from "./NameSheet";

function ProfileDetails({ name, email }: Profile): ReactElement {
  const { t } = useTranslation();
  const msisdn = usePrimaryHome().data?.line.msisdn;
  const nameSheet = useSheet();
  const emailRemoval = useConfirmedRequest<string>(() => removeEmail());
  return (
    <>
      <Column align="center" gap={10} style={{ paddingVertical: 12 }}>
        <Avatar isPrimary name={name ?? ""} size={84} />
        {msisdn && <Text variant="title">{formatMsisdn(msisdn)}</Text>}
      </Column>
      <ListCard>
        <ListRow
          leading={<IconTile icon={UserRound} tone="violet" />}
          title={t("more.name")}
          subtitle={name ?? t("more.notSet")}
          onPress={nameSheet.open}
        />
        <ListRow
          leading={<IconTile icon={Mail} tone="blue" />}
          title={t("more.email")}
          subtitle={email ?? t("more.noEmail")}
          onPress={() => router.push("/profile/email")}
        />
      </ListCard>
      {email && (
        <Button
          variant="link"
          label={t("more.removeEmail")}
          onPress={() => emailRemoval.open(email)}
        />
      )}
      <NameSheet {...nameSheet.controls} name={name ?? ""} />
      <ConfirmSheet
        {...emailRemoval.sheetProps}
        title={t("more.removeEmailTitle")}
        message={t("more.removeEmailMessage", { email: emailRemoval.item })}
        action={{ ...emailRemoval.actionProps, variant: "danger", label: t("common.delete") }}
      />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useGetProfile();
  return (
    <ScrollScreen header={<Header title={t("more.profile")} />} onRefresh={profile.refetch}>
      <CachedDataNotice query={profile} />
      <QueryView query={profile} skeleton={<ListSkeleton rowCount={2} />}>
        {(data) => <ProfileDetails {...data} />}
      </QueryView>
    </ScrollScreen>
  );
}
