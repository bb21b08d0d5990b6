import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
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
import { useEnvironment } from "@/context/environment";
import { restoreSession, useSession } from "@/context/session";

import { AppCover } from "./AppCover";
import { AppStack } from "./AppStack";
import { useConnectivityMonitor } from "./useConnectivityMonitor";

void SplashScreen.preventAutoHideAsync();

/** True once the fonts and everything that the last launch stored are loaded. */
function useIsLaunched(): boolean {
  const environment = useEnvironment();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
  });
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
