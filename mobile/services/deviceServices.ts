import { deviceDocumentService } from "./documents";
import { deviceTokenStorage } from "./tokenStorage";
import type { Services } from "./types";

export const deviceServices: Services = {
  documents: deviceDocumentService,
  tokenStorage: deviceTokenStorage,
};
