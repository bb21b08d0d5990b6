import type { CallAudioService } from "@/services/callAudio";

export const fakeCallAudioService: CallAudioService = {};
