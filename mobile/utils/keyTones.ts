export const DIAL_KEYS = [..."123456789*0#"];

const ROW_FREQUENCIES = [697, 770, 852, 941];
const COLUMN_FREQUENCIES = [1209, 1336, 1477];
const SAMPLE_RATE = 8000;
const SAMPLE_COUNT = 1280;
// RIFF header of SAMPLE_COUNT unsigned 8-bit mono samples at SAMPLE_RATE.
const WAV_HEADER_BASE64 = "UklGRiQFAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YQAFAAA=";

/** The DTMF tone of one of DIAL_KEYS, as a WAV file. */
export function buildKeyTone(key: string): Uint8Array<ArrayBuffer> {
  const keyIndex = DIAL_KEYS.indexOf(key);
  const rowFrequency = ROW_FREQUENCIES[Math.floor(keyIndex / 3)] ?? 0;
  const columnFrequency = COLUMN_FREQUENCIES[keyIndex % 3] ?? 0;
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const phase = (2 * Math.PI * index) / SAMPLE_RATE;
    return 128 + 32 * (Math.sin(rowFrequency * phase) + Math.sin(columnFrequency * phase));
  });
  const header = [...atob(WAV_HEADER_BASE64)].map((character) => character.charCodeAt(0));
  return Uint8Array.from([...header, ...samples]);
}
