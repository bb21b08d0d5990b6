import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetForecast } from "@/api/generated/endpoints";
import type { Home, Line } from "@/api/generated/endpoints.schemas";
import { refreshAccountData } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CachedDataNotice } from "@/components/ConnectionBanner";
import { DetailRow } from "@/components/DetailRow";
import { Header } from "@/components/Header";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { TextLink } from "@/components/TextLink";
import { useIsOnline } from "@/hooks/useIsOnline";
import { formatMoney, toMinorUnits } from "@/utils/amounts";
import { formatShortDate } from "@/utils/dates";

import { describeLine } from "./lineNames";
import { PackageCard } from "./PackageCard";
import { PACKAGE_TYPES } from "./packages";
import { StaleLineNotice } from "./StaleLineNotice";
import { useHome } from "./useHome";

function TariffCard({ line }: { line: Line }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { msisdn, nextFee } = line;
  const isBalanceShort = nextFee && toMinorUnits(line.phoneBalance) < toMinorUnits(nextFee.amount);
  return (
    <Card>
      <DetailRow label={t("lines.tariff")} value={line.tariffName} />
      <DetailRow
        label={t("lines.nextFee")}
        value={
          nextFee
            ? `${formatMoney(nextFee.amount)} · ${formatShortDate(nextFee.dueOn)}`
            : t("lines.noFee")
        }
      />
      {isBalanceShort && (
        <Notice
          tone="amber"
          message={t("lines.balanceShort")}
          trailing={
            <TextLink
              label={t("home.topUp")}
              isDisabled={!isOnline}
              onPress={() => router.push({ pathname: "/top-up", params: { msisdn } })}
            />
          }
        />
      )}
    </Card>
  );
}

function LinePackages({ line, packages }: Home): ReactElement {
  // The packages are complete without their forecast, so its failure shows nothing.
  const forecast = useGetForecast(line.msisdn);
  return (
    <>
      <StaleLineNotice snapshot={line} />
      <TariffCard line={line} />
      {PACKAGE_TYPES.map((type) => (
        <PackageCard
          key={type}
          type={type}
          packages={packages.filter((item) => item.type === type)}
          forecast={forecast.data?.items.find((item) => item.type === type)}
        />
      ))}
    </>
  );
}

export function PackagesScreen(): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const subtitle = home.data && describeLine(home.data.line);
  return (
    <ScrollScreen
      header={<Header title={t("lines.packages")} subtitle={subtitle} />}
      onRefresh={refreshAccountData}
    >
      <CachedDataNotice query={home} />
      <QueryView query={home}>{(data) => <LinePackages {...data} />}</QueryView>
      <Button variant="secondary" label={t("usage.title")} onPress={() => router.push("/usage")} />
    </ScrollScreen>
  );
}
