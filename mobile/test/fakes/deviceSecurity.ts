export function createFakeDeviceSecurityService() {
  return {
    canAuthenticate: jest.fn(async () => true),
    authenticate: jest.fn(async (_promptMessage: string, _cancelLabel: string) => true),
    hideInAppSwitcher: jest.fn(async () => undefined),
  };
}
