import { useMutation } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { CodeInput } from "@/components/CodeInput";
import { ErrorNotice, Notice } from "@/components/Notice";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useColors } from "@/hooks/useColors";
import { useCountdown } from "@/hooks/useCountdown";
import { playErrorHaptic } from "@/utils/haptics";

/** Rejects with an ApiError, which the entry shows. */
export type SubmitPin = (pin: string) => Promise<unknown> | void;

interface PinEntryProps {
  title: string;
  message: string;
  submitPin: SubmitPin;
}

/** One entry of a PIN, with its attempts and lock. */
export function PinEntry({ title, message, submitPin }: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [pin, setPin] = useState("");
  const submission = useMutation({
    mutationFn: async (enteredPin: string) => submitPin(enteredPin),
    onError: (error) => {
      playErrorHaptic();
      if (error.isRefusal) setPin("");
    },
  });
  const lockedUntil = submission.error?.getStringDetail("lockedUntil");
  const lockSeconds = useCountdown(lockedUntil);

  function submitOnce(enteredPin: string): void {
    if (!submission.isPending) submission.mutate(enteredPin);
  }

  return (
    <Column gap={20}>
      <Column gap={6}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      <CodeInput
        isSecret
        label={title}
        value={pin}
        onChange={setPin}
        onComplete={submitOnce}
        isDisabled={lockSeconds > 0}
      />
      {lockSeconds > 0 && (
        <Notice
          tone="red"
          icon={Lock}
          message={t("common.otp.locked", { count: Math.max(1, Math.round(lockSeconds / 60)) })}
        />
      )}
      {!lockedUntil && <ErrorNotice error={submission.error} onRetry={() => submitOnce(pin)} />}
      {submission.isPending && (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.muted} />
      )}
    </Column>
  );
}

/** Asks for a new PIN twice, and starts again when the two differ. */
export function NewPinEntry({ title, message, submitPin }: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [isMismatched, setIsMismatched] = useState(false);

  function compareRepeatedPin(repeatedPin: string): Promise<unknown> | void {
    if (repeatedPin === firstPin) return submitPin(repeatedPin);
    playErrorHaptic();
    setIsMismatched(true);
    setFirstPin(null);
  }

  if (firstPin) {
    return (
      <PinEntry
        key="repeat"
        title={t("pin.repeatTitle")}
        message={t("pin.repeatMessage")}
        submitPin={compareRepeatedPin}
      />
    );
  }
  return (
    <>
      <PinEntry title={title} message={message} submitPin={setFirstPin} />
      {isMismatched && <Notice tone="red" message={t("pin.mismatch")} />}
    </>
  );
}
