import { z } from "zod/v3";

const appSettingsSchema = z.object({
  apiUrl: z.string().min(1),
  termsUrl: z.string().min(1),
  privacyUrl: z.string().min(1),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;

export function parseAppSettings(values: Partial<AppSettings>): AppSettings {
  return appSettingsSchema.parse(values);
}

export function assertHttps(settings: AppSettings): void {
  for (const [name, url] of Object.entries(settings)) {
    if (!url.startsWith("https://")) throw new Error(`${name} must use HTTPS in a release: ${url}`);
  }
}
