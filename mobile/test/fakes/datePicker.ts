export function createFakeDatePickerService() {
  return {};
}
