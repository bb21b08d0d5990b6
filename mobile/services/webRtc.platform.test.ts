import { PermissionsAndroid, Platform } from "react-native";
import { mediaDevices, permissions, RTCPeerConnection } from "react-native-webrtc";

import { deviceWebRtcService } from "./webRtc";

jest.mock("react-native-webrtc", () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { request: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));

const track = { enabled: true, stop: jest.fn() };
const stream = { getAudioTracks: () => [track], release: jest.fn() };
const requestAndroidPermission = jest.spyOn(PermissionsAndroid, "request");
const getPlatformVersion = jest.spyOn(Platform, "Version", "get");

beforeEach(() => {
  requestAndroidPermission.mockReset().mockResolvedValue("granted");
  getPlatformVersion.mockReturnValue(31);
  jest.mocked(permissions.request).mockResolvedValue(true);
  jest
    .mocked<(constraints: object) => Promise<object>>(mediaDevices.getUserMedia)
    .mockResolvedValue(stream);
});

it("resolves with null when the permission is denied", async () => {
  jest.mocked(permissions.request).mockResolvedValue(false);

  expect(await deviceWebRtcService.openMicrophone()).toBeNull();
});

it.each([
  [30, false],
  [31, true],
])("at API level %i, asks Android for Bluetooth: %s", async (apiLevel, isAsked) => {
  getPlatformVersion.mockReturnValue(apiLevel);

  await deviceWebRtcService.openMicrophone();

  expect(requestAndroidPermission.mock.calls).toEqual(
    isAsked && Platform.OS === "android" ? [["android.permission.BLUETOOTH_CONNECT"]] : [],
  );
});

it("opens the microphone when Bluetooth is refused", async () => {
  requestAndroidPermission.mockResolvedValue("denied");

  expect(await deviceWebRtcService.openMicrophone()).not.toBeNull();
});

it("sends the track, and reports candidates without the end marker", async () => {
  const connection = { addTrack: jest.fn(), onicecandidate: (_event: object) => undefined };
  jest.mocked<new () => object>(RTCPeerConnection).mockImplementation(() => connection);
  const options = { iceServers: [], onCandidate: jest.fn(), onStateChange: jest.fn() };

  (await deviceWebRtcService.openMicrophone())?.createConnection(options);
  connection.onicecandidate({ candidate: { sdpMid: "0" } });
  connection.onicecandidate({ candidate: null });

  expect(connection.addTrack).toHaveBeenCalledWith(track, stream);
  expect(options.onCandidate.mock.calls).toEqual([[{ sdpMid: "0" }]]);
});

it("disables the track on mute", async () => {
  (await deviceWebRtcService.openMicrophone())?.setMuted(true);

  expect(track.enabled).toBe(false);
});

it("frees the native stream on release", async () => {
  (await deviceWebRtcService.openMicrophone())?.release();

  expect(stream.release).toHaveBeenCalled();
});
