import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconCurrentLocation from "@tabler/icons-react-native/IconCurrentLocation";
import IconCurrentLocationOff from "@tabler/icons-react-native/IconCurrentLocationOff";
import IconRadar2 from "@tabler/icons-react-native/IconRadar2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { GpsState } from "@/core/recording/gps-status";
import { COLORS } from "@/lib/colors";

const GPS_STATES = {
  searching: { label: msg`Searching`, color: "muted", icon: IconRadar2 },
  fixing: { label: msg`Fixing`, color: "live", icon: IconCurrentLocation },
  weak: { label: msg`Weak signal`, color: "primary", icon: IconCurrentLocationOff },
} as const;

export function GpsStateLabel({ state }: { state: GpsState }): ReactNode {
  const { t } = useLingui();
  const { label, color, icon } = GPS_STATES[state];
  const stateName = t(label);
  return (
    <View
      accessible
      aria-label={t`GPS: ${stateName}`}
      aria-live="polite"
      className="flex-row items-center gap-1.5"
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="footnote" className="font-sans-medium" style={{ color: COLORS[color] }}>
        {stateName}
      </Text>
    </View>
  );
}
