import type { ReactNode } from "react";

import type { DatePickerService, DateTimeFieldProps } from "@/services/datePicker";
import { toOperatorTime } from "@/utils/dates";

const PAST_DAY_OFFSETS = [-5, -4, -3, -2, -1, 0, 1];
const FUTURE_DAY_OFFSETS = Array.from({ length: 33 }, (_, index) => index - 1);

/** Like Android's picker, the dialog limits the day but not the time. */
function openDialog({
  label,
  value,
  minimumDate,
  maximumDate,
  isDateOnly,
  onChange,
}: DateTimeFieldProps): void {
  const dialog = document.createElement("dialog");
  dialog.setAttribute("aria-label", "Date picker");
  dialog.style.cssText = "display: grid; gap: 8px; width: 240px; border: 0; border-radius: 14px";
  dialog.onclose = () => dialog.remove();
  const timeInput = Object.assign(document.createElement("input"), {
    type: "time",
    ariaLabel: "Time",
    hidden: isDateOnly,
    value: toOperatorTime(value.getTime()).format("HH:mm"),
  });
  const dayButtons = (isDateOnly ? FUTURE_DAY_OFFSETS : PAST_DAY_OFFSETS).map((offset) => {
    const day = toOperatorTime().add(offset, "days");
    return Object.assign(document.createElement("button"), {
      textContent: day.format("YYYY-MM-DD"),
      disabled: !day.isBetween(minimumDate, maximumDate, "day", "[]"),
      onclick: () => {
        dialog.close();
        onChange(new Date(day.startOf("day").valueOf() + (timeInput.valueAsNumber || 0)));
      },
    });
  });
  dialog.append(label, timeInput, ...dayButtons);
  document.body.append(dialog);
  dialog.showModal();
}

function DateTimeField(props: DateTimeFieldProps): ReactNode {
  return props.renderTrigger(() => openDialog(props));
}

export const fakeDatePickerService: DatePickerService = { DateTimeField };
