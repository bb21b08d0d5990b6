import * as Device from "expo-device";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { requestOtp, verifyOtp } from "@/api/generated/endpoints";
import { Header } from "@/components/Header";
import { OtpStep } from "@/components/OtpStep";
import { ScrollScreen } from "@/components/Screen";
import { startSession, storedInstallationId } from "@/context/session";
import { goBack } from "@/utils/navigation";
import { formatMsisdn } from "@/utils/phoneNumbers";

async function signIn(msisdn: string, otp: string): Promise<void> {
  const device = {
    id: storedInstallationId.get(),
    platform: Platform.OS === "ios" ? "ios" : "android",
    name: Device.modelName ?? Device.osName ?? Platform.OS,
  } as const;
  await startSession(await verifyOtp({ msisdn, otp, device }));
}

export function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { msisdn, resendAt } = useLocalSearchParams<{ msisdn?: string; resendAt?: string }>();
  if (!msisdn || !resendAt) return <Redirect href="/sign-in" />;
  return (
    <ScrollScreen header={<Header title={t("auth.title")} />}>
      <OtpStep
        recipient={formatMsisdn(msisdn)}
        onChangeRecipient={goBack}
        resendAt={resendAt}
        verifyOtp={(otp) => signIn(msisdn, otp)}
        resendOtp={() => requestOtp({ msisdn })}
      />
    </ScrollScreen>
  );
}
