import { useLingui } from "@lingui/react/macro";
import IconDeviceWatch from "@tabler/icons-react-native/IconDeviceWatch";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useRecordings, useWatchAvailability } from "@/hooks/use-recording";
import { formatPointCount } from "@/utils/recording-text";

export function WatchStatusRow({ flightId }: { flightId: string }): ReactNode {
  const { t } = useLingui();
  const availability = useWatchAvailability();
  const recording = useRecordings(flightId)
    .filter(({ device }) => device === "watch")
    .at(-1);
  if (!recording && availability === "notPaired") return null;

  function describeWatch(): string {
    if (!recording) {
      return availability === "installed"
        ? t`Tap Start on your watch to fill gaps in reception.`
        : t`Install Overwing on your watch to record with both.`;
    }
    const points = formatPointCount(recording.pointCount);
    return recording.state === "recording"
      ? t`Recording · ${points} received`
      : t`Stopped · ${points} received`;
  }

  return (
    <Card>
      <Row icon={IconDeviceWatch} label={t`Apple Watch`} detail={describeWatch()} />
    </Card>
  );
}
