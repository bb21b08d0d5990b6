export function createFakeCallAudioService() {
  return {};
}
