import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ApiError } from "@/api/errors";

import { Button, type ButtonProps } from "./Button";
import { ErrorNotice } from "./Notice";
import { Sheet, type SheetControls } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps extends SheetControls {
  title: string;
  message: string;
  action: ButtonProps;
  error?: ApiError | null;
}

export function ConfirmSheet(props: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const { message, action, error, children, ...sheetProps } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} isLocked={action.isLoading}>
      <Text color="muted" style={{ marginBottom: 6 }}>
        {message}
      </Text>
      {children}
      <ErrorNotice error={error} />
      <Button {...action} />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        isDisabled={action.isLoading}
        onPress={props.onClose}
      />
    </Sheet>
  );
}
