import type { PropsWithChildren, ReactElement } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

/** Gives the browser preview the status bar and home bar insets of a phone. */
export function PhoneInsets({ children }: PropsWithChildren): ReactElement {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}
