import { useLingui } from "@lingui/react/macro";
import { Stack } from "expo-router";
import { ThemeProvider } from "expo-router/react-navigation";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableFreeze } from "react-native-screens";

import { FollowingController } from "@/components/following/following-controller";
import { renderScreenLayout } from "@/components/navigation/screen-layout";
import { RecordingBanner } from "@/components/recording/recording-banner";
import { RecordingController } from "@/components/recording/recording-controller";
import { useLaunch } from "@/hooks/use-launch";
import { NAVIGATION_THEME, STACK_OPTIONS } from "@/lib/navigation-theme";

export { ErrorScreen as ErrorBoundary } from "@/components/navigation/error-screen";

// Keeps Flights beneath a screen that a link or a notification opens.
export const unstable_settings = { anchor: "index" };

void preventAutoHideAsync();
enableFreeze();

export default function RootLayout(): ReactNode {
  const { t } = useLingui();
  const isReady = useLaunch();
  if (!isReady) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      {/* Measures the space above the banner, which takes over the bottom inset while it shows. */}
      <SafeAreaProvider>
        <Stack screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
          <Stack.Screen name="index" options={{ headerShown: false, title: t`Flights` }} />
          <Stack.Screen name="search" options={{ headerShown: false, animation: "fade" }} />
          <Stack.Screen name="add" options={{ presentation: "modal", headerShown: false }} />
          <Stack.Screen name="flights/[flightId]/edit" options={{ presentation: "modal" }} />
        </Stack>
      </SafeAreaProvider>
      <RecordingBanner />
      <RecordingController />
      <FollowingController />
    </ThemeProvider>
  );
}
