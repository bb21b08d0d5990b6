import { parseAppSettings } from "@/constants/appSettings";

// The stack's ports keep their distances: 8000, 8001 and 8081 by default. Reading them from the
// page avoids EXPO_PUBLIC_ variables, whose values Metro caches between exports.
const basePort = Number(location.port) - 81;

export const simulatorUrl = `http://127.0.0.1:${basePort + 1}`;

export const settings = parseAppSettings({
  apiUrl: `http://127.0.0.1:${basePort}`,
  termsUrl: "https://example.com/terms",
  privacyUrl: "https://example.com/privacy",
});
