import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAccess } from "@/api/access";
import { useAppLock } from "@/hooks/useAppLock";
import { useServices } from "@/context/environment";

import { AppLockScreen } from "./AppLockScreen";
import { UpdateScreen } from "./UpdateScreen";

/** Covers the app while it is locked or outdated. It stays mounted, so a form keeps its input. */
export function AppCover({ children }: PropsWithChildren): ReactElement {
  const { deviceSecurity } = useServices();
  const { isLocked, unlock } = useAppLock();
  const update = useAccess((state) => state.update);
  const isCovered = isLocked || update !== null;
  useEffect(() => void deviceSecurity.hideInAppSwitcher(), [deviceSecurity]);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {update ? <UpdateScreen {...update} /> : <AppLockScreen onUnlocked={unlock} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
