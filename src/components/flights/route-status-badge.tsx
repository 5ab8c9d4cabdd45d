import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconBroadcast from "@tabler/icons-react-native/IconBroadcast";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconLocation from "@tabler/icons-react-native/IconLocation";
import IconRouteOff from "@tabler/icons-react-native/IconRouteOff";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import type { RouteSource } from "@/core/flights/flight";

const ROUTE_STATUSES = {
  none: { label: msg`No route`, color: "muted", icon: IconRouteOff },
  greatCircle: { label: msg`Schedule`, color: "muted", icon: IconClock },
  publicPath: { label: msg`Public path`, color: "sky", icon: IconBroadcast },
  gps: { label: msg`GPS`, color: "primary", icon: IconLocation },
} as const;

export function RouteStatusBadge({ source }: { source: RouteSource }): ReactNode {
  const { t } = useLingui();
  const { label, color, icon } = ROUTE_STATUSES[source];
  return <Badge label={t(label)} color={color} icon={icon} />;
}
