import * as Device from "expo-device";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { requestOtp, verifyOtp } from "@/api/generated/endpoints";
import { Header } from "@/components/Header";
import { OtpEntry } from "@/components/OtpEntry";
import { ScrollScreen } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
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
      <Column gap={8} style={styles.introduction}>
        <Text role="heading" variant="heading" align="center">
          {t("common.otp.title")}
        </Text>
        <Row gap={8} justify="center" style={styles.recipient}>
          <Text color="muted">{t("common.otp.sentTo", { recipient: formatMsisdn(msisdn) })}</Text>
          <TextLink label={t("common.change")} onPress={goBack} />
        </Row>
      </Column>
      <OtpEntry
        resendAt={resendAt}
        verifyOtp={(otp) => signIn(msisdn, otp)}
        resendOtp={() => requestOtp({ msisdn })}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 16, paddingBottom: 10 },
  recipient: { flexWrap: "wrap" },
});
