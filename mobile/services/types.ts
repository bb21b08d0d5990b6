import type { CallAudioService } from "./callAudio";
import type { ContactsService } from "./contacts";
import type { DatePickerService } from "./datePicker";
import type { DeviceSecurityService } from "./deviceSecurity";
import type { DocumentService } from "./documents";
import type { PhotoService } from "./photos";
import type { PushService } from "./push";
import type { TextRecognitionService } from "./textRecognition";
import type { TokenStorage } from "./tokenStorage";
import type { WebRtcService } from "./webRtc";

/** The device capabilities that an entry point hands to AppRoot. */
export interface Services {
  callAudio: CallAudioService;
  contacts: ContactsService;
  datePicker: DatePickerService;
  deviceSecurity: DeviceSecurityService;
  documents: DocumentService;
  photos: PhotoService;
  push: PushService;
  textRecognition: TextRecognitionService;
  tokenStorage: TokenStorage;
  webRtc: WebRtcService;
}
