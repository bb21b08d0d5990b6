import { deviceCallAudioService } from "./callAudio";
import { deviceContactsService } from "./contacts";
import { deviceDatePickerService } from "./datePicker";
import { deviceSecurityService } from "./deviceSecurity";
import { deviceDocumentService } from "./documents";
import { devicePhotoService } from "./photos";
import { devicePushService } from "./push";
import { deviceTextRecognitionService } from "./textRecognition";
import { deviceTokenStorage } from "./tokenStorage";
import { deviceWebRtcService } from "./webRtc";
import type { Services } from "./types";

export const deviceServices: Services = {
  callAudio: deviceCallAudioService,
  contacts: deviceContactsService,
  datePicker: deviceDatePickerService,
  deviceSecurity: deviceSecurityService,
  documents: deviceDocumentService,
  photos: devicePhotoService,
  push: devicePushService,
  textRecognition: deviceTextRecognitionService,
  tokenStorage: deviceTokenStorage,
  webRtc: deviceWebRtcService,
};
