import type { ReactElement } from "react";

import { storedIsRestricted } from "@/api/access";
import { useStoredValue } from "@/hooks/useStoredValue";

import { RestrictedScreen } from "./RestrictedScreen";

const ALLOWED_ROUTE_NAMES = ["(tabs)", "calls", "chat", "photo"];

interface GateProps {
  route: { name: string };
  children: ReactElement;
}

function RestrictionGate({ route, children }: GateProps): ReactElement {
  const isRestricted = useStoredValue(storedIsRestricted);
  return isRestricted && !ALLOWED_ROUTE_NAMES.includes(route.name) ? (
    <RestrictedScreen />
  ) : (
    children
  );
}

/** A navigator's `screenLayout`: a restricted session sees the wait in place of the screen. */
export function renderRestrictionGate({ route, children }: GateProps): ReactElement {
  return <RestrictionGate route={route}>{children}</RestrictionGate>;
}
