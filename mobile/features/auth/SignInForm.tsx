import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Trans, useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { requestOtp } from "@/api/generated/endpoints";
import { awaitOtpDelivery } from "@/api/otp";
import { Button } from "@/components/Button";
import { PhoneField } from "@/components/FormField";
import { ErrorNotice } from "@/components/Notice";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useEnvironment } from "@/context/environment";
import { msisdnSchema } from "@/utils/formSchemas";
import { openLink } from "@/utils/links";

const formSchema = z.object({ msisdn: msisdnSchema });

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useEnvironment();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { msisdn: "" } });
  const otpRequest = useMutation({
    mutationFn: (msisdn: string) => awaitOtpDelivery(requestOtp({ msisdn })),
    onSuccess: (resendAt, msisdn) =>
      router.push({ pathname: "/code", params: { msisdn, resendAt } }),
  });
  const submit = form.handleSubmit(({ msisdn }) => otpRequest.mutate(msisdn));
  const termsLink = (
    <Text
      role="link"
      variant="small"
      weight="semibold"
      color="blue"
      onPress={() => openLink(settings.termsUrl)}
    />
  );

  return (
    <>
      <Column gap={4}>
        <Text role="heading" variant="heading">
          {t("auth.title")}
        </Text>
        <Text color="muted">{t("auth.explanation")}</Text>
      </Column>
      <PhoneField
        control={form.control}
        name="msisdn"
        label={t("common.phoneNumber")}
        autoComplete="tel"
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={otpRequest.error} />
      <Button
        label={t("common.otp.getCode")}
        isLoading={otpRequest.isPending}
        onPress={() => void submit()}
      />
      <Text variant="small" color="muted" align="center">
        <Trans i18nKey="auth.terms" components={{ terms: termsLink }} />
      </Text>
    </>
  );
}
