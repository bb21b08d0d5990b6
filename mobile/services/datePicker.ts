export type DatePickerService = object;

export const deviceDatePickerService: DatePickerService = {};
