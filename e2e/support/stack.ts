/** The addresses of the stack that the end-to-end tests start, apart from `npm run dev`'s. */
import which from "which";

const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);
const DATABASE_NAME = `navo_e2e_${BASE_PORT}`;

export const API_URL = `http://127.0.0.1:${BASE_PORT}`;
export const SIMULATOR_URL = `http://127.0.0.1:${BASE_PORT + 1}`;
export const APP_URL = `http://127.0.0.1:${BASE_PORT + 81}`;

export function buildStackEnvironment(): Record<string, string> {
  const environment: Record<string, string> = {
    BASE_PORT: String(BASE_PORT),
    DATABASE_NAME,
    EXPO_OFFLINE: "1",
    NO_UPDATE_CHECK: "1",
  };
  if (process.env.DATABASE_URL) {
    // The tests reset their database, so they take only the server from DATABASE_URL.
    const url = new URL(process.env.DATABASE_URL);
    url.pathname = DATABASE_NAME;
    environment.DATABASE_URL = url.href;
  }
  return environment;
}

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (!executablePath) throw new Error("Chromium is required: put it on PATH or set CHROMIUM_PATH");
  return executablePath;
}
