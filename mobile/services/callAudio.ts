export type CallAudioService = object;

export const deviceCallAudioService: CallAudioService = {};
