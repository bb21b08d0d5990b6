import type { ConfigContext, ExpoConfig } from "expo/config";

/** Adds the operator's untracked Firebase file to app.json. Android gets no push token without it. */
export default function buildConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;
  return { ...config, android: { ...config.android, googleServicesFile } };
}
