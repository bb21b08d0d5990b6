import { ExpoRoot } from "expo-router";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";

import { type Environment, EnvironmentProvider } from "@/context/environment";

const routes = require.context("./app");

type AppRootProps = Environment & { wrapper?: ComponentType<PropsWithChildren> };

export function AppRoot({ services, settings, wrapper }: AppRootProps): ReactElement {
  return (
    <EnvironmentProvider services={services} settings={settings}>
      <ExpoRoot context={routes} wrapper={wrapper} />
    </EnvironmentProvider>
  );
}
