import { useLingui } from "@lingui/react/macro";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconPlaneFilled from "@tabler/icons-react-native/IconPlaneFilled";
import IconPointFilled from "@tabler/icons-react-native/IconPointFilled";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import { getDelayMin, getPositionText } from "@/core/following/activity-content";
import { MINUTE_MS } from "@/core/time/durations";
import { useFollowView } from "@/hooks/use-following";
import { formatFlightOutcome, formatPositionSource } from "@/utils/follow-text";
import { formatDuration } from "@/utils/format";

function ProgressLine({ fraction }: { fraction: number }): ReactNode {
  const { t } = useLingui();
  return (
    <View className="h-6 justify-center">
      <ProgressBar label={t`Flight progress`} fraction={fraction} />
      <View className="absolute inset-0 flex-row items-center">
        <View style={{ flex: fraction }} />
        <View className="bg-card px-0.5">
          <Icon icon={IconPlaneFilled} size={22} color="primary" />
        </View>
        <View style={{ flex: 1 - fraction }} />
      </View>
    </View>
  );
}

/** Where a flight is and how long it has left, from 30 minutes before its departure. */
export function FlightProgress({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const view = useFollowView(flight.id);
  if (!view || view.isPending) return null;
  const { position } = view;
  const isLive = position.source === "live";
  const isCancelled = position.phase === "cancelled";
  const positionText = getPositionText(view);
  const remaining = formatDuration(Math.ceil(view.remainingMs / MINUTE_MS));
  const delayMin = isCancelled ? 0 : getDelayMin(view);
  const delay = formatDuration(delayMin);

  return (
    <View className="gap-2">
      {!isCancelled && <ProgressLine fraction={view.progress} />}
      <View className="flex-row items-center justify-between gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="headline" className={isCancelled ? "text-destructive" : "text-primary"}>
            {formatFlightOutcome(position) ?? t`Lands in ${remaining}`}
            {delayMin > 0 && (
              <Text variant="footnote" className="text-destructive">{`  ${t`${delay} late`}`}</Text>
            )}
          </Text>
          <Text variant="footnote">
            {positionText.charAt(0).toUpperCase() + positionText.slice(1)}
          </Text>
        </View>
        <Badge
          label={formatPositionSource(position.source)}
          color={isLive ? "live" : "muted"}
          icon={isLive ? IconPointFilled : IconClock}
        />
      </View>
    </View>
  );
}
