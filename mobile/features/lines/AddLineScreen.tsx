import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { linkLine, requestLinkOtp } from "@/api/generated/endpoints";
import { awaitOtpDelivery } from "@/api/otp";
import { refreshAccountData } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { FormField, PhoneField } from "@/components/FormField";
import { Header } from "@/components/Header";
import { ErrorNotice, Notice } from "@/components/Notice";
import { OtpStep } from "@/components/OtpStep";
import { ScrollScreen } from "@/components/Screen";
import { msisdnSchema } from "@/utils/formSchemas";
import { playSuccessHaptic } from "@/utils/haptics";
import { goBack } from "@/utils/navigation";
import { formatMsisdn } from "@/utils/phoneNumbers";

import { forgetLine, switchLine } from "./activeLine";
import { labelSchema, MAX_LABEL_LENGTH } from "./lineNames";

const formSchema = z.object({ msisdn: msisdnSchema, label: labelSchema });
type FormValues = z.output<typeof formSchema>;

async function completeLink(values: FormValues, otp: string): Promise<void> {
  const line = await linkLine({ ...values, otp });
  // The cache can hold the number's previous holder.
  await forgetLine(line.msisdn);
  switchLine(line);
  void refreshAccountData();
  playSuccessHaptic();
  goBack();
}

export function AddLineScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { msisdn: "", label: "" },
  });
  const otpRequest = useMutation({
    mutationFn: ({ msisdn }: FormValues) => awaitOtpDelivery(requestLinkOtp({ msisdn })),
  });
  const submit = form.handleSubmit((values) => otpRequest.mutate(values));
  const header = <Header title={t("lines.add")} />;

  if (otpRequest.isSuccess) {
    const values = otpRequest.variables;
    return (
      <ScrollScreen header={header}>
        <OtpStep
          recipient={formatMsisdn(values.msisdn)}
          onChangeRecipient={otpRequest.reset}
          resendAt={otpRequest.data}
          verifyOtp={(otp) => completeLink(values, otp)}
          resendOtp={() => requestLinkOtp({ msisdn: values.msisdn })}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t("common.otp.getCode")}
          isLoading={otpRequest.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <ConnectionBanner />
      <PhoneField control={form.control} name="msisdn" label={t("common.phoneNumber")} />
      <FormField
        control={form.control}
        name="label"
        label={t("lines.optionalName")}
        placeholder={t("lines.nameExample")}
        maxLength={MAX_LABEL_LENGTH}
        onSubmitEditing={() => void submit()}
      />
      <ErrorNotice error={otpRequest.error} />
      <Notice tone="blue" icon={ShieldCheck} message={t("lines.addExplanation")} />
    </ScrollScreen>
  );
}
