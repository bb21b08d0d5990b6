import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CachedDataNotice, ConnectionBanner } from "@/components/ConnectionBanner";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { StaleLineNotice } from "@/features/lines/StaleLineNotice";
import { useHome } from "@/features/lines/useHome";

import { HomeHero } from "./HomeHero";
import { PackageGauges, PackageGaugesSkeleton } from "./PackageGauges";
import { QuickActions } from "./QuickActions";

export function HomeScreen({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  return (
    <ScrollScreen
      hero={<HomeHero home={home.data} hasFailed={home.isLoadingError} />}
      onRefresh={home.refetch}
    >
      <ConnectionBanner />
      <CachedDataNotice query={home} />
      <StaleLineNotice snapshot={home.data?.line} />
      <QuickActions home={home.data} />
      <SectionHeader
        title={t("home.packages")}
        action={{ label: t("usage.title"), onPress: () => router.push("/usage") }}
      />
      <QueryView isSection query={home} skeleton={<PackageGaugesSkeleton />}>
        {({ packages }) => <PackageGauges packages={packages} />}
      </QueryView>
      {children}
    </ScrollScreen>
  );
}
