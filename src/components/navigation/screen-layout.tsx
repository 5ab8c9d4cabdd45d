import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

interface ScreenLayoutProps {
  options: { presentation?: string };
  children: ReactElement;
}

/** An iOS modal covers the recording banner and reaches the home indicator, so it measures its own insets. */
export function renderScreenLayout({ options, children }: ScreenLayoutProps): ReactElement {
  if (options.presentation !== "modal") return children;
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}
