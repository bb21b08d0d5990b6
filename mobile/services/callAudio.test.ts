import { createAudioPlayer } from "expo-audio";
import InCallManager from "react-native-incall-manager";

import { deviceCallAudioService } from "./callAudio";

const mockOngoingCall = { start: jest.fn(), stop: jest.fn() };

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: () => ({
    start: (title: string) => mockOngoingCall.start(title),
    stop: () => mockOngoingCall.stop(),
  }),
}));
jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), release: jest.fn() })),
}));
jest.mock("react-native-incall-manager", () => ({ start: jest.fn(), stop: jest.fn() }));

it("runs the audio session and the foreground service for the length of a call", () => {
  deviceCallAudioService.startSession("Internet call");
  expect(InCallManager.start).toHaveBeenCalledWith({ media: "audio" });
  expect(mockOngoingCall.start).toHaveBeenCalledWith("Internet call");

  deviceCallAudioService.stopSession();
  expect(InCallManager.stop).toHaveBeenCalled();
  expect(mockOngoingCall.stop).toHaveBeenCalled();
});

it("plays a key tone without ending the call's audio session", () => {
  deviceCallAudioService.playKeyTone("#");

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.stringMatching(/key-tone-35\.wav$/), {
    keepAudioSessionActive: true,
  });
});
