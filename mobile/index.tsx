import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { assertHttps, parseAppSettings } from "@/constants/appSettings";
import { deviceServices } from "@/services/deviceServices";

const settings = parseAppSettings({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
  privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
});
if (process.env.NODE_ENV === "production") assertHttps(settings);

function App(): ReactElement {
  return <AppRoot services={deviceServices} settings={settings} />;
}

registerRootComponent(App);
