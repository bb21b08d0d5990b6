export function createFakeWebRtcService() {
  return {};
}
