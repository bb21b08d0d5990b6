import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { queryClient } from "@/api/queryClient";
import { Toasts } from "@/components/Toasts";
import { FONT_ASSETS } from "@/constants/fonts";
import { useEnvironment } from "@/context/environment";
import { restoreSession, useSession } from "@/context/session";

import { AppCover } from "./AppCover";
import { AppStack } from "./AppStack";
import { useConnectivityMonitor } from "./useConnectivityMonitor";
import { useFileErasure } from "./useFileErasure";

void SplashScreen.preventAutoHideAsync();

/** True once the fonts and everything that the last launch stored are loaded. */
function useIsLaunched(): boolean {
  const environment = useEnvironment();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  useEffect(() => {
    void restoreSession(environment).finally(() => setIsSessionRestored(true));
  }, [environment]);
  return isSessionRestored && (areFontsLoaded || fontError !== null);
}

export function RootLayout(): ReactElement | null {
  const isLaunched = useIsLaunched();
  const isSignedIn = useSession((session) => session.accountId !== null);
  useConnectivityMonitor();
  useFileErasure();
  useEffect(() => {
    if (isLaunched) SplashScreen.hide();
  }, [isLaunched]);

  if (!isLaunched) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppCover>
            <BottomSheetModalProvider>
              <StatusBar style="light" />
              <AppStack>
                <Stack.Protected guard={isSignedIn}>
                  <Stack.Screen name="(app)" />
                </Stack.Protected>
                <Stack.Protected guard={!isSignedIn}>
                  <Stack.Screen name="(auth)" />
                </Stack.Protected>
              </AppStack>
            </BottomSheetModalProvider>
          </AppCover>
          <Toasts />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
