export function createFakeDocumentService() {
  return { sharePdf: jest.fn(), eraseDocuments: jest.fn() };
}
