import type { Services } from "@/services/types";

import { fakeDocumentService } from "./fakes/documents";
import { fakeTokenStorage } from "./fakes/tokenStorage";

export const fakeServices: Services = {
  documents: fakeDocumentService,
  tokenStorage: fakeTokenStorage,
};
