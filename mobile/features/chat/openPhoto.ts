import type { ImageSource } from "expo-image";
import { router } from "expo-router";
import { create } from "zustand";

/** Not a route parameter: the source holds the access token, and a link must not choose its URL. */
export const useOpenedPhoto = create<{ source: ImageSource | null }>(() => ({ source: null }));

export function openPhoto(source: ImageSource): void {
  useOpenedPhoto.setState({ source });
  router.push("/photo");
}
