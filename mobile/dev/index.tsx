import "@expo/metro-runtime";
import "./browserShims";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { changeLanguage } from "@/context/preferences";

import { fakeServices } from "./fakeServices";
import { settings } from "./settings";

// The screenshot run switches language without leaving the screen that it captures.
Object.assign(window, { changeLanguage });

function App(): ReactElement {
  return <AppRoot services={fakeServices} settings={settings} />;
}

registerRootComponent(App);
