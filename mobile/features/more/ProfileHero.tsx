import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetProfile } from "@/api/generated/endpoints";
import { Avatar } from "@/components/Avatar";
import { Hero, TitleBar } from "@/components/Header";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII } from "@/constants/theme";
import { usePrimaryHome } from "@/features/lines/useHome";
import { useColors } from "@/hooks/useColors";
import { formatMsisdn } from "@/utils/phoneNumbers";

export function ProfileHero(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const name = useGetProfile().data?.name;
  const msisdn = usePrimaryHome().data?.line.msisdn;
  return (
    <Hero>
      <TitleBar isRoot title={t("more.title")} />
      <Touchable
        label={[t("more.profile"), name].filter(Boolean).join(", ")}
        onPress={() => router.push("/profile")}
        style={[styles.profile, { backgroundColor: colors.headerFill }]}
      >
        <Avatar isPrimary name={name ?? ""} size={52} />
        <Column grow gap={2}>
          <Text variant="title" color="headerText" numberOfLines={2}>
            {name ?? t("more.profile")}
          </Text>
          <Text variant="caption" color="headerMuted">
            {msisdn && formatMsisdn(msisdn)}
          </Text>
        </Column>
        <ChevronRight size={20} color={colors.headerMuted} />
      </Touchable>
    </Hero>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: RADII.card,
  },
});
