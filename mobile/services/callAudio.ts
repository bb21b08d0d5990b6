import { requireOptionalNativeModule } from "expo";
import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { File, Paths } from "expo-file-system";
import InCallManager from "react-native-incall-manager";

import { buildKeyTone } from "@/utils/keyTones";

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

const VIBRATION_PATTERN_MS = [0, 800, 1200, 800, 1200, 800];
const LOOP_UNTIL_STOPPED = -1;

// modules/ongoing-call exists only on Android; iOS uses the `audio` background mode.
const ongoingCall = requireOptionalNativeModule<{ start(title: string): void; stop(): void }>(
  "OngoingCall",
);

let tonePlayer: AudioPlayer | undefined;

function releaseTonePlayer(): void {
  tonePlayer?.release();
  tonePlayer = undefined;
}

export const deviceCallAudioService: CallAudioService = {
  startRingtone: () =>
    InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN_MS, "default", LOOP_UNTIL_STOPPED),
  stopRingtone: () => InCallManager.stopRingtone(),
  startRingback: () => InCallManager.startRingback("_DTMF_"),
  stopRingback: () => InCallManager.stopRingback(),

  startSession(notificationTitle) {
    InCallManager.start({ media: "audio" });
    ongoingCall?.start(notificationTitle);
  },

  stopSession() {
    releaseTonePlayer();
    ongoingCall?.stop();
    InCallManager.stop();
  },

  setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),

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
