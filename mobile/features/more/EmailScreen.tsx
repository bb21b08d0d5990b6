import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { confirmEmail, getGetProfileQueryKey, requestEmailOtp } from "@/api/generated/endpoints";
import { awaitOtpDelivery } from "@/api/otp";
import { queryClient } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Header } from "@/components/Header";
import { ErrorNotice } from "@/components/Notice";
import { OtpStep } from "@/components/OtpStep";
import { ScrollScreen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { i18n } from "@/utils/i18n";
import { goBack } from "@/utils/navigation";
import { showSuccessToast } from "@/utils/toasts";

const MAX_EMAIL_LENGTH = 254;
const formSchema = z.object({
  email: z
    .string({ errorMap: () => ({ message: i18n.t("more.emailInvalid") }) })
    .trim()
    .toLowerCase()
    .email(),
});

async function saveEmail(email: string, otp: string): Promise<void> {
  queryClient.setQueryData(getGetProfileQueryKey(), await confirmEmail({ email, otp }));
  showSuccessToast(i18n.t("more.emailConfirmed"));
  goBack();
}

export function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: "" } });
  const otpRequest = useMutation({
    mutationFn: (email: string) => awaitOtpDelivery(requestEmailOtp({ email })),
  });
  const submit = form.handleSubmit(({ email }) => otpRequest.mutate(email));
  return (
    <ScrollScreen header={<Header title={t("more.email")} />}>
      {otpRequest.isSuccess ? (
        <OtpStep
          recipient={otpRequest.variables}
          onChangeRecipient={otpRequest.reset}
          resendAt={otpRequest.data}
          verifyOtp={(otp) => saveEmail(otpRequest.variables, otp)}
          resendOtp={() => requestEmailOtp({ email: otpRequest.variables })}
        />
      ) : (
        <>
          <Text color="muted">{t("more.emailExplanation")}</Text>
          <FormField
            control={form.control}
            name="email"
            label={t("more.emailAddress")}
            placeholder="name@example.com"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            maxLength={MAX_EMAIL_LENGTH}
            onSubmitEditing={() => void submit()}
          />
          <ErrorNotice error={otpRequest.error} />
          <Button
            label={t("common.otp.getCode")}
            isLoading={otpRequest.isPending}
            onPress={() => void submit()}
          />
        </>
      )}
    </ScrollScreen>
  );
}
