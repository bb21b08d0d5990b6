import "@expo/metro-runtime";
import "./browserShims";

import { registerRootComponent } from "expo";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { AppRoot } from "@/AppRoot";
import { changeLanguage } from "@/context/preferences";

import { fakeServices } from "./fakeServices";
import { settings } from "./settings";

// The screenshot run switches language without leaving the screen that it captures, and the
// benchmark opens each screen without a page load.
Object.assign(window, { changeLanguage, router });

function App(): ReactElement {
  return <AppRoot services={fakeServices} settings={settings} />;
}

registerRootComponent(App);
