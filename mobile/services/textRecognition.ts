export type TextRecognitionService = object;

export const deviceTextRecognitionService: TextRecognitionService = {};
