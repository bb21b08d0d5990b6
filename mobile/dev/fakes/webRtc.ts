import type { Microphone, WebRtcService } from "@/services/webRtc";

function createMicrophone(stream: MediaStream): Microphone {
  const speaker = new Audio();
  speaker.autoplay = true;
  return {
    createConnection({ iceServers, onCandidate, onStateChange }) {
      const connection = new RTCPeerConnection({ iceServers });
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      connection.ontrack = ({ track }) => (speaker.srcObject = new MediaStream([track]));
      connection.onicecandidate = ({ candidate }) => candidate && onCandidate(candidate);
      connection.onconnectionstatechange = () => onStateChange(connection.connectionState);
      return connection;
    },
    setMuted: (isMuted) => stream.getTracks().forEach((track) => (track.enabled = !isMuted)),
    release: () => stream.getTracks().forEach((track) => track.stop()),
  };
}

/** The browser's own WebRTC. */
export const fakeWebRtcService: WebRtcService = {
  openMicrophone: () =>
    navigator.mediaDevices.getUserMedia({ audio: true }).then(createMicrophone, (error: Error) => {
      if (error.name === "NotAllowedError") return null;
      throw error;
    }),
};
