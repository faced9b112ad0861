export function createImageExportServices() {
  return {
    captureImage: jest.fn(async (_view, { fileName }) => ({
      uri: `file:///cache/${fileName}`,
      fileName,
    })),
    requestPhotosPermission: jest.fn(async () => true),
    saveImageToPhotos: jest.fn(async (_image) => {}),
    shareImage: jest.fn(async (_image) => {}),
    shareText: jest.fn(async (_text) => {}),
  };
}
