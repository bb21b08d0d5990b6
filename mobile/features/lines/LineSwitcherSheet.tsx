import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListLines } from "@/api/generated/endpoints";
import type { Line } from "@/api/generated/endpoints.schemas";
import { DividedList } from "@/components/Card";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useItemSheet } from "@/hooks/useItemSheet";

import { LineChooser } from "./LineChooser";
import { LineOptionsSheet } from "./LineOptionsSheet";

function LineCount(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useListLines();
  if (!data) return null;
  return (
    <Text variant="caption" color="muted">
      {t("lines.count", { lineCount: data.items.length, maxCount: data.maxCount })}
    </Text>
  );
}

export function LineSwitcherSheet(controls: SheetControls): ReactElement {
  const { t } = useTranslation();
  const options = useItemSheet<Line>();
  return (
    <>
      <Sheet {...controls} title={t("lines.title")} titleAccessory={<LineCount />}>
        <LineChooser
          container={DividedList}
          onOpenOptions={options.open}
          onDone={controls.onClose}
        />
      </Sheet>
      <LineOptionsSheet line={options.item} {...options.controls} />
    </>
  );
}
