import { expo } from "./app.json";
import russianStrings from "./locales/native/ru.json";
import tajikStrings from "./locales/native/tg.json";

const PURPOSE_KEYS = Object.keys(expo.ios.infoPlist).filter((key) =>
  key.endsWith("UsageDescription"),
);

it.each([
  ["ru", russianStrings],
  ["tg", tajikStrings],
])("has every purpose string in %s", (_language, strings) => {
  expect(Object.keys(strings.ios).sort()).toEqual([...PURPOSE_KEYS].sort());
});

// On Android 14, expo-screen-capture registers a callback at launch that throws without it.
it("does not block DETECT_SCREEN_CAPTURE", () => {
  expect(expo.android.blockedPermissions).not.toContain("android.permission.DETECT_SCREEN_CAPTURE");
});
