export type WebRtcService = object;

export const deviceWebRtcService: WebRtcService = {};
