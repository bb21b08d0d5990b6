import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from "react";

import type { AppSettings } from "@/constants/appSettings";
import type { Services } from "@/services/types";

/** What an entry point hands to the app. */
export interface Environment {
  services: Services;
  settings: AppSettings;
}

const EnvironmentContext = createContext<Environment | null>(null);

export function EnvironmentProvider(props: PropsWithChildren<Environment>): ReactElement {
  const { services, settings, children } = props;
  const environment = useMemo(() => ({ services, settings }), [services, settings]);
  return <EnvironmentContext value={environment}>{children}</EnvironmentContext>;
}

export function useEnvironment(): Environment {
  const environment = use(EnvironmentContext);
  if (!environment) throw new Error("useEnvironment requires an EnvironmentProvider");
  return environment;
}

export function useServices(): Services {
  return useEnvironment().services;
}
