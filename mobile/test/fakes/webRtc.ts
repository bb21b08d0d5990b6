import type { ConnectionOptions, ConnectionStatistic, Microphone } from "@/services/webRtc";

export function createFakeWebRtcService() {
  const connection = {
    createOffer: jest.fn(async () => ({ sdp: "local offer" })),
    createAnswer: jest.fn(async () => ({ sdp: "local answer" })),
    setLocalDescription: jest.fn(async () => undefined),
    setRemoteDescription: jest.fn(async () => undefined),
    addIceCandidate: jest.fn(async () => undefined),
    getStats: jest.fn(async (): Promise<ConnectionStatistic[]> => []),
    close: jest.fn(),
  };
  const microphone = {
    createConnection: jest.fn((_options: ConnectionOptions) => connection),
    setMuted: jest.fn(),
    release: jest.fn(),
  };
  return {
    connection,
    microphone,
    openMicrophone: jest.fn(async (): Promise<Microphone | null> => microphone),
    setConnectionState: (state: RTCPeerConnectionState) =>
      microphone.createConnection.mock.lastCall?.[0].onStateChange(state),
  };
}
