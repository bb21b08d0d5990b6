import type { TextRecognitionService } from "@/services/textRecognition";

export const fakeTextRecognitionService: TextRecognitionService = {};
