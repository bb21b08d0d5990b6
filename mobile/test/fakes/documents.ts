export function createFakeDocumentService() {
  return { sharePdf: jest.fn() };
}
