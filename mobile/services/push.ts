export type PushService = object;

export const devicePushService: PushService = {};
