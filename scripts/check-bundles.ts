/** Exports the production entry for both platforms and fails if a bundle holds stand-ins. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const STAND_IN_PATTERN = /mobile\/(dev|test)\/|\.test\.tsx?$/;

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

for (const platform of ["android", "ios"]) {
  const sources = listSources(exportBundle(platform));
  if (!sources.some((source) => source.endsWith("mobile/AppRoot.tsx"))) {
    throw new Error(`${platform} source map does not list mobile/AppRoot.tsx`);
  }
  const standIns = sources.filter((source) => STAND_IN_PATTERN.test(source));
  if (standIns.length > 0) throw new Error(`${platform} bundle holds ${standIns.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules, no stand-ins`);
}
