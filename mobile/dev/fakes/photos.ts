import * as ImagePicker from "expo-image-picker";

import { type PhotoService, shrinkPhoto } from "@/services/photos";

const KEY_PREFIX = "fake-photo:";

function readAsDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

const getPhotoUri = (id: string): string => localStorage.getItem(id) ?? "";

/** Takes both camera and library photos from the file chooser, and keeps them in localStorage. */
export const fakePhotoService: PhotoService = {
  async pickPhoto(source) {
    const isCameraDenied = localStorage.getItem("dev:cameraPermission") === "denied";
    if (source === "camera" && isCameraDenied) return "denied";
    const asset = (await ImagePicker.launchImageLibraryAsync()).assets?.[0];
    if (!asset) return "cancelled";
    const { uri, width, height } = await shrinkPhoto(asset);
    const id = KEY_PREFIX + crypto.randomUUID();
    localStorage.setItem(id, await readAsDataUrl(await (await fetch(uri)).blob()));
    return { id, width, height };
  },
  getPhotoUri,
  createUploadPart: async (id) => (await fetch(getPhotoUri(id))).blob(),
  deletePhoto: (id) => localStorage.removeItem(id),
  async erasePhotos() {
    const ids = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
    ids.forEach((id) => localStorage.removeItem(id));
  },
};
