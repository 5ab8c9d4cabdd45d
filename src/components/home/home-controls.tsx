import { useLingui } from "@lingui/react/macro";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconSettings from "@tabler/icons-react-native/IconSettings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TopScrim } from "@/components/navigation/top-scrim";
import { Button } from "@/components/ui/button";
import { GlassButton } from "@/components/ui/glass-button";

/** The buttons that float over the Flights screen. */
export function HomeControls({ hasFlights }: { hasFlights: boolean }): ReactNode {
  const { t } = useLingui();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      <TopScrim height={top + 32} />
      <View className="absolute left-4" style={{ top: top + 8 }}>
        <GlassButton
          icon={IconRoute}
          label={t`Journey`}
          showsLabel
          onPress={() => router.navigate("/journey")}
        />
      </View>
      <View className="absolute right-4 flex-row gap-2" style={{ top: top + 8 }}>
        {hasFlights && (
          <GlassButton
            icon={IconSearch}
            label={t`Search flights`}
            onPress={() => router.navigate("/search")}
          />
        )}
        <GlassButton
          icon={IconSettings}
          label={t`Settings`}
          onPress={() => router.navigate("/settings")}
        />
      </View>
      {hasFlights && (
        <View className="absolute right-4" style={{ bottom: bottom + 16 }}>
          <Button
            label={t`Add`}
            icon={IconPlus}
            className="pr-6 shadow-xl shadow-black"
            onPress={() => router.navigate("/add")}
          />
        </View>
      )}
    </>
  );
}
