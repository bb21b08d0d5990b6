export function createFakeContactsService() {
  return {};
}
