import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { devicePhotoService } from "./photos";

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const resize = jest.fn();
const release = jest.fn();
const getPickedFile = (): File => new File(Paths.cache, "original.heic");

async function pickLibraryPhoto(width: number, height: number) {
  const renderedFile = new File(Paths.cache, "rendered.jpg");
  renderedFile.create({ overwrite: true });
  getPickedFile().create({ overwrite: true });
  const saveAsync = async () => ({ uri: renderedFile.uri, width: 960, height: 1280 });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    release,
    renderAsync: async () => ({ saveAsync, release }),
  });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: getPickedFile().uri, width, height }],
  });
  const photo = await devicePhotoService.pickPhoto("library");
  if (typeof photo === "string") throw new Error(`expected a photo: result=${photo}`);
  return photo;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [3000, 4000, [[{ height: 1280 }]]],
  [4000, 3000, [[{ width: 1280 }]]],
  [640, 480, []],
])("limits the longer side of a %i×%i photo", async (width, height, expectedCalls) => {
  await pickLibraryPhoto(width, height);

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it("keeps the photo in the document directory until it is deleted", async () => {
  const { id } = await pickLibraryPhoto(640, 480);
  const file = new File(Paths.document, "chat-outbox", id);
  expect(file.exists).toBe(true);

  devicePhotoService.deletePhoto(id);

  expect(file.exists).toBe(false);
});

it("opens no camera without its permission", async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await devicePhotoService.pickPhoto("camera")).toBe("denied");
});

it("reports a refused storage permission as a denial", async () => {
  const error = Object.assign(new Error("rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  jest
    .mocked<() => Promise<object>>(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: true });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);

  expect(await devicePhotoService.pickPhoto("camera")).toBe("denied");
});

it("reports a picker that closes without a photo as cancelled", async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoService.pickPhoto("library")).toBe("cancelled");
});

it("deletes the picker's full-size copy", async () => {
  await pickLibraryPhoto(4000, 3000);

  expect(getPickedFile().exists).toBe(false);
});

it("releases the manipulator's context and image", async () => {
  await pickLibraryPhoto(4000, 3000);

  expect(release).toHaveBeenCalledTimes(2);
});

it("describes the upload as React Native's FormData expects a file", async () => {
  const { id } = await pickLibraryPhoto(640, 480);

  expect(await devicePhotoService.createUploadPart(id)).toEqual({
    uri: new File(Paths.document, "chat-outbox", id).uri,
    name: id,
    type: "image/jpeg",
  });
});

it("erases the unsent photos and the image cache", async () => {
  const { id } = await pickLibraryPhoto(640, 480);

  await devicePhotoService.erasePhotos();

  expect(new File(Paths.document, "chat-outbox", id).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
