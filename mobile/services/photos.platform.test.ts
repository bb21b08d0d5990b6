import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import { devicePhotoService } from "./photos";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const resize = jest.fn();

async function pickLibraryPhoto(width: number, height: number) {
  const renderedFile = new File(Paths.cache, "rendered.jpg");
  renderedFile.create({ overwrite: true });
  const saveAsync = async () => ({ uri: renderedFile.uri, width: 960, height: 1280 });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync }),
  });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///original.heic", width, height }],
  });
  const photo = await devicePhotoService.pickPhoto("library");
  if (typeof photo === "string") throw new Error(`expected a photo: result=${photo}`);
  return photo;
}

beforeEach(() => resize.mockClear());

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
