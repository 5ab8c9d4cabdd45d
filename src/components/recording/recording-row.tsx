import { useLingui } from "@lingui/react/macro";
import IconDeviceMobile from "@tabler/icons-react-native/IconDeviceMobile";
import IconDeviceWatch from "@tabler/icons-react-native/IconDeviceWatch";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { PressableArea } from "@/components/ui/pressable-area";
import { Row } from "@/components/ui/row";
import type { Recording } from "@/core/recording/read-recordings";
import { toLocalTime } from "@/core/time/local-time";
import { useDeleteRecording } from "@/hooks/use-recording-actions";
import { useUnits, useUses24HourClock } from "@/hooks/use-settings";
import { formatClockTime, formatDate } from "@/utils/format";
import {
  formatPointCount,
  formatRecordingDuration,
  formatTrackLength,
} from "@/utils/recording-text";

const NO_BREAK_SPACE = "\u00a0";

interface RecordingRowProps {
  recording: Recording;
  /** The departure airport's zone. */
  timeZone: string;
  /** Its points fill the gaps of a phone recording. */
  isMerged: boolean;
}

export function RecordingRow(props: RecordingRowProps): ReactNode {
  const { recording, timeZone, isMerged } = props;
  const { t } = useLingui();
  const units = useUnits();
  const uses24HourClock = useUses24HourClock();
  const deleteRecording = useDeleteRecording();
  const { date, time } = toLocalTime(recording.startedAt, timeZone);
  const start = `${formatDate(date)}, ${formatClockTime(time, uses24HourClock)}`;
  const isWatch = recording.device === "watch";

  function describeRecording(): string {
    if (recording.state === "recording") return t`Recording on your watch`;
    if (isMerged) return t`Merged with your phone’s path`;
    if (recording.state === "failed" && recording.lengthKm === 0) return t`No path recorded`;
    return `${formatTrackLength(recording.lengthKm, units)} · ${formatRecordingDuration(recording)}`;
  }

  return (
    <Row
      icon={isWatch ? IconDeviceWatch : IconDeviceMobile}
      label={describeRecording()}
      detail={`${start} · ${formatPointCount(recording.pointCount).replace(" ", NO_BREAK_SPACE)}`}
      trailing={
        <PressableArea
          aria-label={
            isWatch ? t`Delete watch recording of ${start}` : t`Delete recording of ${start}`
          }
          className="-mr-3 size-11 items-center justify-center"
          onPress={() => deleteRecording.run(recording)}
        >
          <Icon icon={IconTrash} color="muted" />
        </PressableArea>
      }
    />
  );
}
