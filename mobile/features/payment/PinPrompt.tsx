import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { convertToApiError } from "@/api/errors";
import { createPin, useGetPinStatus } from "@/api/generated/endpoints";
import { TRANSIENT_QUERY_OPTIONS } from "@/api/queryClient";
import { QueryView } from "@/components/QueryView";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { RADII } from "@/constants/theme";

import { NewPinEntry, PinEntry, type SubmitPin } from "./PinEntry";

interface PinPromptProps {
  /** Says what the PIN confirms. */
  message: string;
  submitPin: SubmitPin;
  /** Replaces `submitPin` for a PIN that the prompt has just created. */
  onCreated?: SubmitPin;
}

/** Asks for the wallet PIN. An account that has none creates it here first. */
export function PinPrompt(props: PinPromptProps): ReactElement {
  const { message, submitPin, onCreated = submitPin } = props;
  const { t } = useTranslation();
  const status = useGetPinStatus({ query: TRANSIENT_QUERY_OPTIONS });

  async function submitNewPin(pin: string): Promise<unknown> {
    try {
      await createPin({ pin });
    } catch (error) {
      // Another device, or a request whose response was lost, created it first.
      if (convertToApiError(error).code === "pin_already_set") return status.refetch();
      throw error;
    }
    return onCreated(pin);
  }

  const skeleton = (
    <SkeletonGroup align="center" gap={14}>
      <Skeleton width="50%" height={24} />
      <Skeleton width="80%" height={18} />
      <Skeleton width="100%" height={62} radius={RADII.card} />
    </SkeletonGroup>
  );
  return (
    <QueryView query={status} skeleton={skeleton}>
      {({ isSet }) =>
        isSet ? (
          <PinEntry title={t("pin.enterTitle")} message={message} submitPin={submitPin} />
        ) : (
          <NewPinEntry
            title={t("pin.createTitle")}
            message={t("pin.createMessage")}
            submitPin={submitNewPin}
          />
        )
      }
    </QueryView>
  );
}
