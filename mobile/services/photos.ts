import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

export interface LocalPhoto {
  /** Stays valid across launches and app updates, which an iOS file URI does not. */
  id: string;
  width: number;
  height: number;
}

export interface PhotoService {
  /** Resolves with a shrunk JPEG that is kept on the device until `deletePhoto`. */
  pickPhoto(source: "camera" | "library"): Promise<LocalPhoto | "cancelled" | "denied">;
  getPhotoUri(id: string): string;
  createUploadPart(id: string): Promise<Blob>;
  deletePhoto(id: string): void;
  /** Deletes every unsent and every cached photo. */
  erasePhotos(): Promise<void>;
}

const MAX_SIDE = 1280;
const JPEG_QUALITY = 0.7;

export async function shrinkPhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE) {
    context.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Both hold native bitmaps, which would otherwise wait for garbage collection.
  context.release();
  image.release();
  return result;
}

async function takePhoto(): Promise<ImagePicker.ImagePickerResult | "denied"> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  try {
    return await ImagePicker.launchCameraAsync();
  } catch (error) {
    // Below Android 10 the picker also asks for storage, and throws when that is refused.
    const code = error instanceof Error && "code" in error && error.code;
    if (code === "ERR_USER_REJECTED_PERMISSIONS") return "denied";
    throw error;
  }
}

// Not the cache directory, which the system may empty while a photo waits to be sent.
function getOutboxDirectory(): Directory {
  return new Directory(Paths.document, "chat-outbox");
}

function getPhotoFile(id: string): File {
  return new File(getOutboxDirectory(), id);
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export const devicePhotoService: PhotoService = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    const result = await (source === "camera"
      ? takePhoto()
      : ImagePicker.launchImageLibraryAsync());
    if (result === "denied") return result;
    const asset = result.assets?.[0];
    if (!asset) return "cancelled";

    const { uri, width, height } = await shrinkPhoto(asset);
    // The picker's copy in the cache directory, which has the full size and the location tags.
    deleteFile(new File(asset.uri));
    const id = `${randomUUID()}.jpg`;
    getOutboxDirectory().create({ idempotent: true });
    await new File(uri).move(getPhotoFile(id));
    return { id, width, height };
  },

  getPhotoUri: (id) => getPhotoFile(id).uri,

  async createUploadPart(id) {
    const part = { uri: getPhotoFile(id).uri, name: id, type: "image/jpeg" };
    return part as unknown as Blob; // React Native's FormData takes this where the web's takes a Blob.
  },

  deletePhoto: (id) => deleteFile(getPhotoFile(id)),

  async erasePhotos() {
    const directory = getOutboxDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
