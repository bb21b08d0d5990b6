import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Chip, ChipRow } from "@/components/Chip";
import { DateField } from "@/components/DateField";
import { Sheet, type SheetControls } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { toOperatorTime } from "@/utils/dates";

import { clampTime, formatRangeEnd, getUsageWindow, HOUR_MS, type UsageRange } from "./usageRange";

interface TimeRowProps {
  label: string;
  time: number;
  limits: Required<UsageRange>;
  onChange: (time: number) => void;
}

function TimeRow({ label, time, limits, onChange }: TimeRowProps): ReactElement {
  return (
    <DateField
      label={label}
      text={formatRangeEnd(time)}
      value={new Date(time)}
      minimumDate={new Date(limits.from)}
      maximumDate={new Date(limits.to)}
      onChange={(value) => onChange(clampTime(value.getTime(), limits))}
    />
  );
}

interface RangeFormProps {
  range: UsageRange;
  onApply: (range: UsageRange) => void;
}

function RangeForm({ range, onApply }: RangeFormProps): ReactElement {
  const { t } = useTranslation();
  const [window] = useState(getUsageWindow);
  const [draft, setDraft] = useState(range);
  const from = clampTime(draft.from ?? window.from, window);
  const to = clampTime(draft.to ?? window.to, window);
  const presets = [
    { name: "threeDays", from: undefined },
    { name: "oneDay", from: window.to - 24 * HOUR_MS },
    { name: "today", from: toOperatorTime(window.to).startOf("day").valueOf() },
  ] as const;
  return (
    <>
      <Text color="muted">{t("usage.limit")}</Text>
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.name}
            label={t(`usage.presets.${preset.name}`)}
            isSelected={draft.from === preset.from && draft.to === undefined}
            onPress={() => setDraft({ from: preset.from })}
          />
        ))}
      </ChipRow>
      <TimeRow
        label={t("usage.from")}
        time={from}
        limits={{ from: window.from, to }}
        onChange={(time) => setDraft({ ...draft, from: time })}
      />
      <TimeRow
        label={t("usage.to")}
        time={to}
        limits={{ from, to: window.to }}
        onChange={(time) => setDraft({ ...draft, to: time })}
      />
      <Button label={t("usage.apply")} onPress={() => onApply(draft)} />
    </>
  );
}

export function RangeSheet(props: SheetControls & RangeFormProps): ReactElement {
  const { range, onApply, ...controls } = props;
  const { t } = useTranslation();
  function applyRange(newRange: UsageRange): void {
    onApply(newRange);
    controls.onClose();
  }
  return (
    <Sheet {...controls} title={t("usage.period")}>
      <RangeForm range={range} onApply={applyRange} />
    </Sheet>
  );
}
