import { t } from "@lingui/core/macro";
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
import type { FollowView } from "@/core/following/follow-view";
import { MINUTE_MS } from "@/core/time/durations";
import { useFollowView } from "@/hooks/use-following";
import { formatDelay, formatFlightOutcome, formatPositionSource } from "@/utils/follow-text";
import { formatDuration } from "@/utils/format";

function ProgressLine({ fraction }: { fraction: number }): ReactNode {
  return (
    <View className="mb-1 h-6 justify-center">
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

function formatCountdown({ position, times, remainingMs }: FollowView): string {
  const untilDepartureMs = remainingMs - (times.arrivalAtMs - times.departureAtMs);
  const isBeforeDeparture = position.phase === "scheduled" && untilDepartureMs > 0;
  const durationMs = isBeforeDeparture ? untilDepartureMs : remainingMs;
  const duration = formatDuration(Math.ceil(durationMs / MINUTE_MS));
  return isBeforeDeparture ? t`Departs in ${duration}` : t`Lands in ${duration}`;
}

/** Where a flight is and how long it has left, from 30 minutes before its departure. */
export function FlightProgress({ flight }: { flight: Flight }): ReactNode {
  const view = useFollowView(flight.id);
  if (!view?.isInWindow) return null;
  const { position } = view;
  const isLive = position.source === "live";
  const isCancelled = position.phase === "cancelled";
  const positionText = getPositionText(view);
  const delayMin = isCancelled ? 0 : getDelayMin(view);

  return (
    <View className="gap-1">
      {!isCancelled && <ProgressLine fraction={view.progress} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="headline" className={isCancelled ? "text-destructive" : "text-primary"}>
          {formatFlightOutcome(position) ?? formatCountdown(view)}
        </Text>
        {delayMin > 0 && (
          <Text variant="footnote" className="font-sans-medium text-destructive">
            {formatDelay(delayMin)}
          </Text>
        )}
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="footnote" className="shrink">
          {positionText.charAt(0).toUpperCase() + positionText.slice(1)}
        </Text>
        <Badge
          label={formatPositionSource(position.source)}
          color={isLive ? "live" : "muted"}
          icon={isLive ? IconPointFilled : IconClock}
        />
      </View>
    </View>
  );
}
