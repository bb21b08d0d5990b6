import { useEffect } from "react";

import { useServices } from "@/context/environment";
import { useSession } from "@/context/session";

/** Erases the account's photos and PDFs when its session ends. */
export function useFileErasure(): void {
  const { photos, documents } = useServices();
  useEffect(
    () =>
      useSession.subscribe(({ accountId }) => {
        if (accountId) return;
        void photos.erasePhotos();
        documents.eraseDocuments();
      }),
    [photos, documents],
  );
}
