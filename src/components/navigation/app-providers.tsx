import { I18nProvider } from "@lingui/react";
import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as JotaiProvider } from "jotai";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { DeviceLocaleContext, useDeviceLocale } from "@/hooks/use-device-locale";
import { ServicesContext } from "@/hooks/use-services";
import { COLORS } from "@/lib/colors";
import { i18n } from "@/lib/i18n";
import { createQueryClient } from "@/lib/query-client";
import type { Services } from "@/services/services";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const deviceLocale = useDeviceLocale();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <I18nProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <DeviceLocaleContext value={deviceLocale}>
                <JotaiProvider>{children}</JotaiProvider>
              </DeviceLocaleContext>
            </QueryClientProvider>
          </I18nProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
