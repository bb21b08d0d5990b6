import type { Services } from "@/services/types";

import { fakeCallAudioService } from "./fakes/callAudio";
import { fakeContactsService } from "./fakes/contacts";
import { fakeDatePickerService } from "./fakes/datePicker";
import { fakeDeviceSecurityService } from "./fakes/deviceSecurity";
import { fakeDocumentService } from "./fakes/documents";
import { fakePhotoService } from "./fakes/photos";
import { fakePushService } from "./fakes/push";
import { fakeTextRecognitionService } from "./fakes/textRecognition";
import { fakeTokenStorage } from "./fakes/tokenStorage";
import { fakeWebRtcService } from "./fakes/webRtc";

export const fakeServices: Services = {
  callAudio: fakeCallAudioService,
  contacts: fakeContactsService,
  datePicker: fakeDatePickerService,
  deviceSecurity: fakeDeviceSecurityService,
  documents: fakeDocumentService,
  photos: fakePhotoService,
  push: fakePushService,
  textRecognition: fakeTextRecognitionService,
  tokenStorage: fakeTokenStorage,
  webRtc: fakeWebRtcService,
};
