import type { DatePickerService } from "@/services/datePicker";

export const fakeDatePickerService: DatePickerService = {};
