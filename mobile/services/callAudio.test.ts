import { createAudioPlayer } from "expo-audio";
import InCallManager from "react-native-incall-manager";

import { deviceCallAudioService } from "./callAudio";
import { startOngoingCall, stopOngoingCall } from "./ongoingCall";

jest.mock("./ongoingCall", () => ({ startOngoingCall: jest.fn(), stopOngoingCall: jest.fn() }));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), release: jest.fn() })),
}));
jest.mock("react-native-incall-manager", () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  startRingback: jest.fn(),
  stopRingback: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("starts an audio session, which uses the earpiece and the proximity sensor", () => {
  deviceCallAudioService.startSession("Internet call");

  expect(InCallManager.start).toHaveBeenCalledWith({ media: "audio" });
  expect(startOngoingCall).toHaveBeenCalledWith("Internet call");
});

it("stops the audio session and the foreground service together", () => {
  deviceCallAudioService.stopSession();

  expect(InCallManager.stop).toHaveBeenCalled();
  expect(stopOngoingCall).toHaveBeenCalled();
});

it("limits the ringtone natively to the 45 s that a call rings", () => {
  deviceCallAudioService.startRingtone();

  expect(InCallManager.startRingtone).toHaveBeenCalledWith(
    "_DEFAULT_",
    expect.any(Array),
    "default",
    45,
  );
});

it("vibrates for as long as the ringtone plays", () => {
  deviceCallAudioService.startRingtone();

  const pattern = [jest.mocked(InCallManager.startRingtone).mock.lastCall?.[1] ?? []].flat();
  expect(pattern.reduce((sum, duration) => sum + duration, 0)).toBeGreaterThanOrEqual(45_000);
});

it("plays the bundled ringback tone", () => {
  deviceCallAudioService.startRingback();

  expect(InCallManager.startRingback).toHaveBeenCalledWith("_BUNDLE_");
});

it.each(["stopRingtone", "stopRingback"] as const)("passes %s to the native module", (method) => {
  deviceCallAudioService[method]();

  expect(InCallManager[method]).toHaveBeenCalled();
});

it.each([
  [true, true],
  [false, null],
])("forces the speaker or restores the default route: isOn=%s", (isOn, expectedFlag) => {
  deviceCallAudioService.setSpeakerOn(isOn);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expectedFlag);
});

it("plays a key tone without ending the call's audio session", () => {
  deviceCallAudioService.playKeyTone("#");

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.stringMatching(/key-tone-35\.wav$/), {
    keepAudioSessionActive: true,
  });
});

it.each([
  ["the next key", () => deviceCallAudioService.playKeyTone("2")],
  ["the end of the call", () => deviceCallAudioService.stopSession()],
])("releases a key tone's player at %s", (_event, runEvent) => {
  deviceCallAudioService.playKeyTone("1");
  const [firstPlayer] = jest.mocked(createAudioPlayer).mock.results;

  runEvent();

  expect(firstPlayer?.value.release).toHaveBeenCalledTimes(1);
});
