import type { LucideIcon } from "lucide-react-native";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ImageIcon from "lucide-react-native/icons/image";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod/v3";

import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { FONT_FAMILIES, SIZES } from "@/constants/theme";
import { useColors } from "@/hooks/useColors";
import { useSheet } from "@/hooks/useSheet";
import { useStoredValue } from "@/hooks/useStoredValue";
import { formatNumber } from "@/utils/amounts";
import { defineStoredValue } from "@/utils/storage";

import { AttachmentCard } from "./AttachmentCard";
import { type Attachment, enqueueMessage } from "./outbox";
import { PhotoSourceSheet } from "./PhotoSourceSheet";

const MAX_TEXT_LENGTH = 2000;
// Bounds a paste, so that the stored draft stays readable.
const MAX_DRAFT_LENGTH = 20_000;

const storedDrafts = defineStoredValue({
  scope: "account",
  name: "chatDrafts",
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
});

export function saveDraft(msisdn: string, text: string): void {
  void storedDrafts.set({ ...storedDrafts.get(), [msisdn]: text });
}

interface RoundButtonProps {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function RoundButton({
  icon: Icon,
  label,
  isPrimary,
  isDisabled,
  onPress,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.roundButton, { backgroundColor: isPrimary ? colors.primary : colors.fill }]}
    >
      <Icon size={21} color={isPrimary ? colors.onPrimary : colors.muted} />
    </Touchable>
  );
}

interface ComposerProps {
  msisdn: string;
  attachment: Attachment | undefined;
  onDetach: () => void;
}

export function Composer({ msisdn, attachment, onDetach }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const photoSheet = useSheet();
  const draft = useStoredValue(storedDrafts)[msisdn] ?? "";
  const text = draft.trim();
  const { length } = [...text];
  const isTooLong = length > MAX_TEXT_LENGTH;
  const canSend = (text !== "" || attachment !== undefined) && !isTooLong;

  function sendDraft(): void {
    void enqueueMessage(msisdn, { text, transaction: attachment });
    saveDraft(msisdn, "");
    if (attachment) onDetach();
  }

  const surface = {
    paddingBottom: useSafeAreaInsets().bottom + 10,
    backgroundColor: colors.card,
    borderColor: colors.border,
  };
  return (
    <Column gap={8} style={[styles.composer, surface]}>
      {attachment && (
        <AttachmentCard
          transaction={attachment}
          removeButton={
            <IconButton
              icon={X}
              color="muted"
              label={t("chat.removeAttachment")}
              onPress={onDetach}
            />
          }
        />
      )}
      {isTooLong && (
        <Notice
          tone="red"
          message={t("chat.tooLong", {
            limit: formatNumber(MAX_TEXT_LENGTH),
            length: formatNumber(length),
          })}
        />
      )}
      <Row gap={8} align="flex-end">
        <RoundButton icon={ImageIcon} label={t("chat.addPhoto")} onPress={photoSheet.open} />
        <TextInput
          multiline
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          maxLength={MAX_DRAFT_LENGTH}
          value={draft}
          onChangeText={(newDraft) => saveDraft(msisdn, newDraft)}
          style={[styles.input, { color: colors.text, borderColor: colors.fieldBorder }]}
        />
        <RoundButton
          icon={ArrowUp}
          label={t("chat.send")}
          isPrimary={canSend}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      <PhotoSourceSheet
        {...photoSheet.controls}
        onPick={(photo) => void enqueueMessage(msisdn, { photo })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: 12, paddingTop: 10, borderTopWidth: 1 },
  roundButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: SIZES.touchTarget / 2,
    fontSize: 16,
    fontFamily: FONT_FAMILIES.regular,
  },
});
