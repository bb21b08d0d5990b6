import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OtpEntry } from "./OtpEntry";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { TextLink } from "./TextLink";

interface OtpStepProps extends ComponentProps<typeof OtpEntry> {
  recipient: string;
  onChangeRecipient: () => void;
}

/** The content of a screen that asks for the code sent to a number or an address. */
export function OtpStep({ recipient, onChangeRecipient, ...entry }: OtpStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Column gap={8} style={styles.introduction}>
        <Text role="heading" variant="heading" align="center">
          {t("common.otp.title")}
        </Text>
        <Row gap={8} justify="center" style={styles.recipient}>
          <Text color="muted" align="center" style={styles.recipientText}>
            {t("common.otp.sentTo", { recipient })}
          </Text>
          <TextLink label={t("common.change")} onPress={onChangeRecipient} />
        </Row>
      </Column>
      <OtpEntry {...entry} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 16, paddingBottom: 10 },
  recipient: { flexWrap: "wrap" },
  recipientText: { maxWidth: "100%" },
});
