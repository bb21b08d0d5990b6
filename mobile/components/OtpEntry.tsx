import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import type { ApiError } from "@/api/errors";
import type { OtpChallenge } from "@/api/generated/endpoints.schemas";
import { useColors } from "@/hooks/useColors";
import { useCountdown } from "@/hooks/useCountdown";
import { formatDuration } from "@/utils/dates";
import { playErrorHaptic } from "@/utils/haptics";

import { Button } from "./Button";
import { CodeInput } from "./CodeInput";
import { ErrorNotice, Notice } from "./Notice";
import { Column } from "./Stack";
import { Text } from "./Text";

interface OtpEntryProps {
  /** When the code that was already sent can be replaced. */
  resendAt: string;
  /** Both reject with an ApiError, which this component shows. */
  verifyOtp: (otp: string) => Promise<unknown>;
  resendOtp: () => Promise<OtpChallenge>;
}

/** Entry of a one-time code, with its attempts, lock and resend countdown. */
export function OtpEntry({ resendAt, verifyOtp, resendOtp }: OtpEntryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [code, setCode] = useState("");
  const [error, setError] = useState<ApiError | null>(null);

  const verification = useMutation({
    mutationFn: (otp: string) => verifyOtp(otp),
    onMutate: () => setError(null),
    onError: (verificationError) => {
      playErrorHaptic();
      setError(verificationError);
      if (verificationError.isRefusal) setCode("");
    },
  });
  const resend = useMutation({
    mutationFn: () => resendOtp(),
    onMutate: () => setError(null),
    onSuccess: () => setCode(""),
    onError: setError,
  });
  const resendSeconds = useCountdown(resend.data?.resendAt ?? resendAt);
  const lockedUntil = error?.getStringDetail("lockedUntil");
  const lockSeconds = useCountdown(lockedUntil);

  function submitCode(otp: string): void {
    if (!verification.isPending) verification.mutate(otp);
  }

  function renderStatus(): ReactElement {
    if (lockSeconds > 0) {
      // The server's clock is known to within a few seconds, which must not add a minute.
      const count = Math.max(1, Math.round(lockSeconds / 60));
      return <Notice tone="red" icon={Lock} message={t("common.otp.locked", { count })} />;
    }
    if (verification.isPending) {
      return <ActivityIndicator aria-label={t("common.loading")} color={colors.muted} />;
    }
    if (resendSeconds > 0) {
      return (
        <Text color="muted" align="center" isTabular>
          {t("common.otp.resendIn", { time: formatDuration(resendSeconds) })}
        </Text>
      );
    }
    return (
      <Button
        variant="link"
        label={t("common.otp.resend")}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    );
  }

  return (
    <Column gap={20}>
      <CodeInput
        label={t("common.otp.label")}
        value={code}
        onChange={setCode}
        onComplete={submitCode}
        isDisabled={lockSeconds > 0}
      />
      {!lockedUntil && (
        <ErrorNotice
          error={error}
          onRetry={error === verification.error ? () => submitCode(code) : undefined}
        />
      )}
      {renderStatus()}
    </Column>
  );
}
