import type { TextRecognitionService } from "@/services/textRecognition";

const LABEL = "Text in front of the camera";
const REMOVAL_DELAY_MS = 1500;

const input = Object.assign(document.createElement("input"), { placeholder: LABEL });
input.setAttribute("aria-label", LABEL);
input.style.cssText =
  "position: fixed; top: 120px; left: calc(50% - 120px); width: 220px; padding: 10px; border: 0; border-radius: 8px";
let removalTimer: ReturnType<typeof setTimeout> | undefined;

/** A browser has no ML Kit. While frames arrive, an input stands in for the text in them. */
export const fakeTextRecognitionService: TextRecognitionService = {
  async consumeFrame() {
    if (!input.isConnected) document.body.append(input);
    clearTimeout(removalTimer);
    removalTimer = setTimeout(() => {
      input.remove();
      input.value = "";
    }, REMOVAL_DELAY_MS);
    return input.value;
  },
};
