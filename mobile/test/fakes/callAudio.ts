export function createFakeCallAudioService() {
  return {
    startRingtone: jest.fn(),
    stopRingtone: jest.fn(),
    startSession: jest.fn(),
    stopSession: jest.fn(),
    startRingback: jest.fn(),
    stopRingback: jest.fn(),
    setSpeakerOn: jest.fn(),
    playKeyTone: jest.fn(),
  };
}
