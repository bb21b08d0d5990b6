export function createFakeTextRecognitionService() {
  return { consumeFrame: jest.fn(async (_uri: string) => "") };
}
