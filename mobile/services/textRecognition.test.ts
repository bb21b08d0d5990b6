import TextRecognition from "@react-native-ml-kit/text-recognition";
import { File, Paths } from "expo-file-system";

import { deviceTextRecognitionService } from "./textRecognition";

jest.mock("@react-native-ml-kit/text-recognition", () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
}));

function createFrame(): File {
  const frame = new File(Paths.cache, "frame.jpg");
  frame.create();
  return frame;
}

it("returns the frame's text and deletes the frame", async () => {
  const frame = createFrame();
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ text: "90 123 4567", blocks: [] });

  expect(await deviceTextRecognitionService.consumeFrame(frame.uri)).toBe("90 123 4567");
  expect(frame.exists).toBe(false);
});

it("deletes the frame when recognition fails", async () => {
  const frame = createFrame();
  jest.mocked(TextRecognition.recognize).mockRejectedValue(new Error("recognition failed"));

  await expect(deviceTextRecognitionService.consumeFrame(frame.uri)).rejects.toThrow();
  expect(frame.exists).toBe(false);
});
