import type { DateTimeFieldProps } from "@/services/datePicker";

export function createFakeDatePickerService() {
  /** Called when a picker opens; a test answers through `onChange`. */
  const openPicker = jest.fn((_props: DateTimeFieldProps): void => undefined);
  return {
    openPicker,
    DateTimeField: (props: DateTimeFieldProps) => props.renderTrigger(() => openPicker(props)),
  };
}
