import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { refreshAccountData } from "@/api/queryClient";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { ErrorNotice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { useHome } from "@/features/lines/useHome";
import { useIsOnline } from "@/hooks/useIsOnline";

import { CardCarousel } from "./CardCarousel";
import { CategoryGrid } from "./CategoryGrid";
import { WalletHero } from "./WalletHero";

export function WalletScreen({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const isOnline = useIsOnline();
  return (
    <ScrollScreen hero={<WalletHero />} onRefresh={refreshAccountData}>
      <ConnectionBanner />
      {isOnline && <ErrorNotice error={home.error} onRetry={() => void home.refetch()} />}
      <CardCarousel />
      <SectionHeader title={t("wallet.services")} />
      <CategoryGrid />
      {children}
    </ScrollScreen>
  );
}
