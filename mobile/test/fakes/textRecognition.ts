export function createFakeTextRecognitionService() {
  return {};
}
