import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import KeyRound from "lucide-react-native/icons/key-round";
import RotateCcwKey from "lucide-react-native/icons/rotate-ccw-key";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  cancelPinReset,
  getGetPinResetQueryKey,
  requestPinResetOtp,
  startPinReset,
  useGetPinReset,
  useGetPinStatus,
} from "@/api/generated/endpoints";
import { awaitOtpDelivery } from "@/api/otp";
import { queryClient, TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { Button } from "@/components/Button";
import { ConnectionBanner } from "@/components/ConnectionBanner";
import { Header } from "@/components/Header";
import { ErrorNotice } from "@/components/Notice";
import { OtpEntry } from "@/components/OtpEntry";
import { QueryView } from "@/components/QueryView";
import { ScrollScreen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { StateView } from "@/components/StateView";
import { WaitNotice } from "@/components/WaitNotice";
import { NewPinEntry } from "@/features/payment/PinEntry";
import { goBack } from "@/utils/navigation";
import { showSuccessToast } from "@/utils/toasts";

function PendingReset({ effectiveAt }: { effectiveAt: string }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useMutation({
    mutationFn: () => cancelPinReset(),
    onSuccess: () => {
      queryClient.setQueryData(getGetPinResetQueryKey(), { effectiveAt: null });
      showSuccessToast(t("pin.reset.cancelled"));
      goBack();
    },
  });
  return (
    <>
      <StateView
        icon={Hourglass}
        tone="amber"
        title={t("pin.reset.pendingTitle")}
        message={t("pin.reset.pendingMessage")}
      />
      <WaitNotice endsAt={effectiveAt} />
      <ErrorNotice error={cancellation.error} />
      <Button
        variant="danger"
        label={t("pin.reset.cancel")}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </>
  );
}

function ResetSteps(): ReactElement {
  const { t } = useTranslation();
  const [isStarted, setIsStarted] = useState(false);
  const [request, setRequest] = useState<{ newPin: string; resendAt: string }>();

  async function requestOtp(newPin: string): Promise<void> {
    setRequest({ newPin, resendAt: await awaitOtpDelivery(requestPinResetOtp()) });
  }

  async function confirmReset(otp: string, newPin: string): Promise<void> {
    queryClient.setQueryData(getGetPinResetQueryKey(), await startPinReset({ otp, newPin }));
  }

  if (request) {
    return (
      <Column gap={20} style={styles.step}>
        <Column gap={6}>
          <Text role="heading" variant="heading" align="center">
            {t("common.otp.title")}
          </Text>
          <Text color="muted" align="center">
            {t("pin.reset.codeSent")}
          </Text>
        </Column>
        <OtpEntry
          resendAt={request.resendAt}
          verifyOtp={(otp) => confirmReset(otp, request.newPin)}
          resendOtp={() => requestPinResetOtp()}
        />
      </Column>
    );
  }
  return isStarted ? (
    <Column gap={20} style={styles.step}>
      <NewPinEntry
        title={t("pin.newTitle")}
        message={t("pin.createMessage")}
        submitPin={requestOtp}
      />
    </Column>
  ) : (
    <StateView
      icon={RotateCcwKey}
      title={t("pin.reset.forgot")}
      message={t("pin.reset.explanation")}
      action={{ label: t("pin.reset.start"), onPress: () => setIsStarted(true) }}
    />
  );
}

function NewReset(): ReactElement {
  const { t } = useTranslation();
  const status = useGetPinStatus({ query: TRANSIENT_QUERY_OPTIONS });
  return (
    <QueryView query={status}>
      {({ isSet }) =>
        isSet ? (
          <ResetSteps />
        ) : (
          <StateView
            icon={KeyRound}
            title={t("pin.reset.noPin")}
            message={t("pin.createMessage")}
            action={{ label: t("pin.createTitle"), onPress: () => router.replace("/pin") }}
          />
        )
      }
    </QueryView>
  );
}

export function PinResetScreen(): ReactElement {
  const { t } = useTranslation();
  const reset = useGetPinReset({ query: { staleTime: 0 } });
  return (
    <ScrollScreen header={<Header title={t("pin.reset.title")} />}>
      <ConnectionBanner />
      <QueryView query={reset}>
        {({ effectiveAt }) =>
          effectiveAt ? <PendingReset effectiveAt={effectiveAt} /> : <NewReset />
        }
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ step: { paddingTop: 16 } });
