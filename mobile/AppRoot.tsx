import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { type Environment, EnvironmentProvider } from "@/context/environment";

const routes = require.context("./app");

export function AppRoot({ services, settings }: Environment): ReactElement {
  return (
    <EnvironmentProvider services={services} settings={settings}>
      <ExpoRoot context={routes} />
    </EnvironmentProvider>
  );
}
