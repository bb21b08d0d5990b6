import type { Services } from "@/services/types";

import { createFakeCallAudioService } from "./fakes/callAudio";
import { createFakeContactsService } from "./fakes/contacts";
import { createFakeDatePickerService } from "./fakes/datePicker";
import { createFakeDeviceSecurityService } from "./fakes/deviceSecurity";
import { createFakeDocumentService } from "./fakes/documents";
import { createFakePhotoService } from "./fakes/photos";
import { createFakePushService } from "./fakes/push";
import { createFakeTextRecognitionService } from "./fakes/textRecognition";
import { createFakeTokenStorage } from "./fakes/tokenStorage";
import { createFakeWebRtcService } from "./fakes/webRtc";

export function createFakeServices() {
  return {
    callAudio: createFakeCallAudioService(),
    contacts: createFakeContactsService(),
    datePicker: createFakeDatePickerService(),
    deviceSecurity: createFakeDeviceSecurityService(),
    documents: createFakeDocumentService(),
    photos: createFakePhotoService(),
    push: createFakePushService(),
    textRecognition: createFakeTextRecognitionService(),
    tokenStorage: createFakeTokenStorage(),
    webRtc: createFakeWebRtcService(),
  } satisfies Services;
}
