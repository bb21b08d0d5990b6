/** Exports the production entry for both platforms and fails if a bundle holds stand-ins or is too large. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const STAND_IN_PATTERN = /mobile\/(dev|test)\/|\.test\.tsx?$/;
// Bytecode plus assets, slightly above the sizes in docs/performance.md.
const MAX_BYTES_BY_PLATFORM = { android: 5_950_000, ios: 5_830_000 };

function exportBundle(platform: string): string[] {
  const outputDirectory = path.resolve("mobile/dist", platform);
  const options = ["--platform", platform, "--source-maps", "--output-dir", outputDirectory];
  execFileSync("npx", ["expo", "export", ...options], {
    cwd: "mobile",
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: "https://api.example.com",
      EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
      EXPO_PUBLIC_PRIVACY_URL: "https://example.com/privacy",
    },
  });
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function listSources(files: string[]): string[] {
  return files
    .filter((file) => file.endsWith(".map"))
    .flatMap((file): string[] => JSON.parse(readFileSync(file, "utf8")).sources);
}

function sumFileSizes(files: string[]): number {
  return files.reduce((byteCount, file) => byteCount + statSync(file).size, 0);
}

for (const [platform, maxBytes] of Object.entries(MAX_BYTES_BY_PLATFORM)) {
  const files = exportBundle(platform);
  const sources = listSources(files);
  if (!sources.some((source) => source.endsWith("mobile/AppRoot.tsx"))) {
    throw new Error(`${platform} source map does not list mobile/AppRoot.tsx`);
  }
  const standIns = sources.filter((source) => STAND_IN_PATTERN.test(source));
  if (standIns.length > 0) throw new Error(`${platform} bundle holds ${standIns.join(", ")}`);
  const byteCount = sumFileSizes(files.filter((file) => !file.endsWith(".map")));
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, no stand-ins`);
  if (byteCount > maxBytes) throw new Error(`${platform} export exceeds ${maxBytes} bytes`);
}
