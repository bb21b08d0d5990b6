import TextRecognition from "@react-native-ml-kit/text-recognition";
import { File } from "expo-file-system";

export interface TextRecognitionService {
  /** Recognizes the text of a camera frame on the device, then deletes the frame's file. */
  consumeFrame(uri: string): Promise<string>;
}

export const deviceTextRecognitionService: TextRecognitionService = {
  async consumeFrame(uri) {
    try {
      return (await TextRecognition.recognize(uri)).text;
    } finally {
      new File(uri).delete();
    }
  },
};
