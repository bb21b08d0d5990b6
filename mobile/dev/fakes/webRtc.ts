import type { WebRtcService } from "@/services/webRtc";

export const fakeWebRtcService: WebRtcService = {};
