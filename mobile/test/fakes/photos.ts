export function createFakePhotoService() {
  return {
    pickPhoto: jest.fn().mockResolvedValue({ id: "photo-1.jpg", width: 800, height: 600 }),
    getPhotoUri: (id: string) => `file:///${id}`,
    createUploadPart: async () => new Blob(["jpeg"]),
    deletePhoto: jest.fn(),
    erasePhotos: jest.fn(),
  };
}
