import { useLingui } from "@lingui/react/macro";
import IconClockExclamation from "@tabler/icons-react-native/IconClockExclamation";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ResolvedLocalTime } from "@/core/time/local-time";
import { useUses24HourClock } from "@/hooks/use-settings";
import { formatClockTime } from "@/utils/format";

interface ClockChangeNoticeProps {
  city?: string;
  enteredTime: string | null;
  resolved?: ResolvedLocalTime;
  occurrence: number;
  onOccurrenceChange: (occurrence: number) => void;
}

/** Explains a local time that daylight saving skipped or repeated. */
export function ClockChangeNotice(props: ClockChangeNoticeProps): ReactNode {
  const { city, enteredTime, resolved, occurrence, onOccurrenceChange } = props;
  const { t } = useLingui();
  const uses24HourClock = useUses24HourClock();
  if (!resolved || !enteredTime || !city) return null;
  const time = formatClockTime(enteredTime, uses24HourClock);

  if (resolved.shiftedTime) {
    const shiftedTime = formatClockTime(resolved.shiftedTime, uses24HourClock);
    return (
      <Notice
        icon={IconClockExclamation}
        message={t`Clocks in ${city} skip ${time} that day, so it will be saved as ${shiftedTime}.`}
      />
    );
  }
  if (resolved.instants.length < 2) return null;
  return (
    <Notice
      icon={IconClockExclamation}
      message={t`Clocks in ${city} go back that day, so ${time} happens twice.`}
    >
      <SegmentedControl
        label={t`Which ${time}`}
        options={[
          { value: 0, label: t`First ${time}` },
          { value: 1, label: t`Second ${time}` },
        ]}
        value={occurrence}
        onChange={onOccurrenceChange}
      />
    </Notice>
  );
}
