import { PermissionsAndroid, Platform } from "react-native";
import { mediaDevices, permissions, RTCPeerConnection } from "react-native-webrtc";

export interface SessionDescription {
  type: "offer" | "answer";
  sdp: string;
}

/** The fields of an RTCStats entry that the app reads. */
export interface ConnectionStatistic {
  type: string;
  packetsLost?: number;
  packetsReceived?: number;
  roundTripTime?: number;
}

/** The part of the standard RTCPeerConnection that a call uses. */
export interface PeerConnection {
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: object): Promise<void>;
  getStats(): Promise<{ forEach(visit: (statistic: ConnectionStatistic) => void): void }>;
  close(): void;
}

export interface ConnectionOptions {
  iceServers: { urls: string[]; username: string; credential: string }[];
  onCandidate(candidate: object): void;
  onStateChange(state: RTCPeerConnectionState): void;
}

export interface Microphone {
  /** The connection sends this microphone's audio and plays the peer's. */
  createConnection(options: ConnectionOptions): PeerConnection;
  setMuted(isMuted: boolean): void;
  release(): void;
}

export interface WebRtcService {
  /** Asks for the permission if needed. Resolves with null when it is denied. */
  openMicrophone(): Promise<Microphone | null>;
}

const ANDROID_12_API_LEVEL = 31;

/** The audio session uses a Bluetooth headset only with this permission. A call works without it. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
}

export const deviceWebRtcService: WebRtcService = {
  async openMicrophone() {
    if (!(await permissions.request({ name: "microphone" }))) return null;
    await requestBluetoothPermission();
    const stream = await mediaDevices.getUserMedia({ audio: true });
    return {
      createConnection({ iceServers, onCandidate, onStateChange }) {
        const connection = new RTCPeerConnection({ iceServers });
        stream.getAudioTracks().forEach((track) => connection.addTrack(track, stream));
        connection.onicecandidate = (event) => {
          if ("candidate" in event && event.candidate) onCandidate(event.candidate);
        };
        connection.onconnectionstatechange = () => onStateChange(connection.connectionState);
        return connection;
      },
      setMuted(isMuted) {
        for (const track of stream.getAudioTracks()) track.enabled = !isMuted;
      },
      release() {
        stream.getAudioTracks().forEach((track) => track.stop());
        stream.release();
      },
    };
  },
};
