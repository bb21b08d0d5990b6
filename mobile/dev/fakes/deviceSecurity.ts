import type { DeviceSecurityService } from "@/services/deviceSecurity";

export const fakeDeviceSecurityService: DeviceSecurityService = {
  canAuthenticate: async () => true,
  authenticate: async (promptMessage) => window.confirm(promptMessage),
  hideInAppSwitcher: async () => undefined,
};
