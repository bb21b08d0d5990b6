import { useMutation } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Gift from "lucide-react-native/icons/gift";
import Info from "lucide-react-native/icons/info";
import LogOut from "lucide-react-native/icons/log-out";
import MessageCircle from "lucide-react-native/icons/message-circle";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountBadge } from "@/components/Badge";
import { ListCard } from "@/components/Card";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import type { Tone } from "@/constants/theme";
import { signOut } from "@/context/session";
import { useHome } from "@/features/lines/useHome";
import { useSheet } from "@/hooks/useSheet";

import { AppearanceRow, LanguageRow } from "./PreferenceRows";
import { ProfileHero } from "./ProfileHero";

interface LinkRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  href: Href;
  badgeCount?: number;
}

function LinkRow({ icon, tone, title, href, badgeCount }: LinkRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      label={badgeCount ? `${title}, ${badgeCount}` : title}
      trailing={badgeCount ? <CountBadge count={badgeCount} /> : undefined}
      onPress={() => router.push(href)}
    />
  );
}

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome().data;
  const signOutSheet = useSheet();
  const signOutRequest = useMutation({ mutationFn: signOut });
  return (
    <ScrollScreen hero={<ProfileHero />}>
      <ListCard>
        <LinkRow icon={UsersRound} tone="violet" title={t("lines.title")} href="/lines" />
        <LinkRow icon={Gift} tone="amber" title={t("points.title")} href="/points" />
        <LinkRow icon={ChartColumn} tone="blue" title={t("usage.title")} href="/usage" />
        <LinkRow
          icon={MessageCircle}
          tone="green"
          title={t("chat.title")}
          href="/chat"
          badgeCount={home?.unreadMessageCount}
        />
      </ListCard>
      <ListCard>
        <LinkRow
          icon={Bell}
          tone="amber"
          title={t("notifications.title")}
          href="/notifications"
          badgeCount={home?.unreadNotificationCount}
        />
        <LinkRow icon={ShieldCheck} tone="green" title={t("more.security")} href="/devices" />
        <LanguageRow />
        <AppearanceRow />
        <LinkRow icon={Info} tone="neutral" title={t("more.about")} href="/about" />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<IconTile icon={LogOut} tone="red" />}
          title={t("more.signOut")}
          titleColor="red"
          onPress={signOutSheet.open}
        />
      </ListCard>
      <ConfirmSheet
        {...signOutSheet.controls}
        title={t("more.signOutTitle")}
        message={t("more.signOutMessage")}
        action={{
          label: t("more.signOut"),
          variant: "danger",
          isLoading: signOutRequest.isPending,
          onPress: () => signOutRequest.mutate(),
        }}
      />
    </ScrollScreen>
  );
}
