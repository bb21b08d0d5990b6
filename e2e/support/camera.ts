import { writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Page } from "@playwright/test";

import { getButton } from "./app";
import { findChromium, SIMULATOR_URL } from "./stack";

const VIDEO_PATH = join(tmpdir(), `navo-camera-${process.pid}.y4m`);
const FRAME_SIZE = 480;
const MODULE_SIZE = 8;
const LUMA = { black: 16, white: 235 };
const NEUTRAL_CHROMA = 128;

export interface QrSample {
  payload: string;
  image: string;
  matrix: number[][];
}

/** Options for `test.use` that give Chromium a camera which plays VIDEO_PATH. */
export const CAMERA_OPTIONS = {
  permissions: ["camera"],
  launchOptions: {
    executablePath: findChromium(),
    args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
  },
};

export async function fetchQrSample(name: string): Promise<QrSample> {
  return (await (await fetch(`${SIMULATOR_URL}/qr-codes`)).json())[name];
}

/** Writes the one-frame video that the camera shows the next time it opens. */
export function showToCamera(matrix: number[][]): void {
  const margin = (FRAME_SIZE - matrix.length * MODULE_SIZE) / 2;
  const lumaPlane = Uint8Array.from({ length: FRAME_SIZE ** 2 }, (_, index) => {
    const row = Math.floor((Math.floor(index / FRAME_SIZE) - margin) / MODULE_SIZE);
    const column = Math.floor(((index % FRAME_SIZE) - margin) / MODULE_SIZE);
    return matrix[row]?.[column] ? LUMA.black : LUMA.white;
  });
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA);
  writeFileSync(VIDEO_PATH, Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]));
}

/** In a browser, expo-camera downloads its decoder; this serves the installed copy. */
export async function serveQrDecoder(page: Page): Promise<void> {
  await page.route("**/zxing_reader.wasm", (route) =>
    route.fulfill({ path: "node_modules/zxing-wasm/dist/reader/zxing_reader.wasm" }),
  );
}

export async function pickQrPhoto(page: Page, name: string): Promise<void> {
  const { image } = await fetchQrSample(name);
  const buffer = Buffer.from(image.replace(/^.*,/, ""), "base64");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "From photo").click();
  await (await fileChooser).setFiles({ name: "code.png", mimeType: "image/png", buffer });
}
