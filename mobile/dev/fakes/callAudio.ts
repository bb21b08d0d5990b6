import type { CallAudioService } from "@/services/callAudio";
import { buildKeyTone } from "@/utils/keyTones";

const RING_INTERVAL_MS = 2000;

let ringTimer: ReturnType<typeof setInterval> | undefined;

function playKeyTone(key: string): void {
  const url = URL.createObjectURL(new Blob([buildKeyTone(key)], { type: "audio/wav" }));
  const audio = new Audio(url);
  audio.onended = () => URL.revokeObjectURL(url);
  // A page that the user has not touched may not play sound.
  audio.play().catch(console.warn);
}

function stopRinging(): void {
  clearInterval(ringTimer);
}

function startRinging(): void {
  stopRinging();
  ringTimer = setInterval(() => playKeyTone("1"), RING_INTERVAL_MS);
}

/** A browser has no earpiece and no background limits, so only the sounds are simulated. */
export const fakeCallAudioService: CallAudioService = {
  startRingtone: startRinging,
  stopRingtone: stopRinging,
  startRingback: startRinging,
  stopRingback: stopRinging,
  startSession: () => undefined,
  stopSession: () => undefined,
  setSpeakerOn: () => undefined,
  playKeyTone,
};
