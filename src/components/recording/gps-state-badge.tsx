import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconAntennaBars2 from "@tabler/icons-react-native/IconAntennaBars2";
import IconAntennaBars5 from "@tabler/icons-react-native/IconAntennaBars5";
import IconSatellite from "@tabler/icons-react-native/IconSatellite";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import type { GpsState } from "@/core/recording/gps-status";

const GPS_STATES = {
  searching: { label: msg`Searching`, color: "muted", icon: IconSatellite },
  fixing: { label: msg`Fixing`, color: "live", icon: IconAntennaBars5 },
  weak: { label: msg`Weak signal`, color: "primary", icon: IconAntennaBars2 },
} as const;

export function GpsStateBadge({ state }: { state: GpsState }): ReactNode {
  const { t } = useLingui();
  const { label, color, icon } = GPS_STATES[state];
  const stateName = t(label);
  return (
    <View accessible aria-label={t`GPS: ${stateName}`} aria-live="polite">
      <Badge label={stateName} color={color} icon={icon} />
    </View>
  );
}
