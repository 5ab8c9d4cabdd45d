import "@/global.css";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/navigation/app-providers";
import type { Services } from "@/services/services";

// Passed explicitly, because the dev entry is a separate Expo project with no routes of its own.
const routes = require.context("./app", true, /\.tsx$/);

interface AppRootProps {
  services: Services;
  /** Drawn above every screen, inside the providers. */
  children?: ReactNode;
}

export function AppRoot({ services, children }: AppRootProps): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
