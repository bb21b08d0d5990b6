import type { DocumentService } from "./documents";
import type { TokenStorage } from "./tokenStorage";

/** The device capabilities that an entry point hands to AppRoot. */
export interface Services {
  documents: DocumentService;
  tokenStorage: TokenStorage;
}
