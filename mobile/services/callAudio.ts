import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { File, Paths } from "expo-file-system";
import InCallManager from "react-native-incall-manager";

import { buildKeyTone } from "@/utils/keyTones";

import { startOngoingCall, stopOngoingCall } from "./ongoingCall";

export interface CallAudioService {
  startRingtone(): void;
  stopRingtone(): void;
  /** Routes audio for a call and keeps it running in the background. Needs the microphone. */
  startSession(notificationTitle: string): void;
  stopSession(): void;
  startRingback(): void;
  stopRingback(): void;
  setSpeakerOn(isOn: boolean): void;
  playKeyTone(key: string): void;
}

// Android enforces this natively. A background app's timers do not run, so none could stop it.
const MAX_RING_SECONDS = 45;
// The pattern does not repeat, so it lists every 2 s cycle of pause and vibration.
const VIBRATION_PATTERN_MS = Array.from({ length: Math.ceil(MAX_RING_SECONDS / 2) }, () => [
  1200, 800,
]).flat();

let tonePlayer: AudioPlayer | undefined;

function releaseTonePlayer(): void {
  tonePlayer?.release();
  tonePlayer = undefined;
}

export const deviceCallAudioService: CallAudioService = {
  startRingtone: () =>
    InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN_MS, "default", MAX_RING_SECONDS),
  stopRingtone: () => InCallManager.stopRingtone(),
  // assets/incallmanager_ringback.mp3. For "_DTMF_", iOS would play the Marimba ringtone.
  startRingback: () => InCallManager.startRingback("_BUNDLE_"),
  stopRingback: () => InCallManager.stopRingback(),

  startSession(notificationTitle) {
    InCallManager.start({ media: "audio" });
    startOngoingCall(notificationTitle);
  },

  stopSession() {
    releaseTonePlayer();
    stopOngoingCall();
    InCallManager.stop();
  },

  setSpeakerOn(isOn) {
    // On Android, false forces the earpiece: it bypasses Bluetooth, and fails with a wired headset.
    // @ts-expect-error -- the types omit null, which the README documents as the default route
    InCallManager.setForceSpeakerphoneOn(isOn ? true : null);
  },

  playKeyTone(key) {
    const file = new File(Paths.cache, `key-tone-${key.charCodeAt(0)}.wav`);
    if (!file.exists) {
      file.create();
      file.write(buildKeyTone(key));
    }
    releaseTonePlayer();
    // By default the end of playback deactivates iOS's audio session, which the call shares.
    tonePlayer = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
    tonePlayer.play();
  },
};
