import { useLingui } from "@lingui/react/macro";
import IconWindow from "@tabler/icons-react-native/IconWindow";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CityPair } from "@/components/flights/city-pair";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import { getGpsStatus } from "@/core/recording/gps-status";
import type { LocationProblem } from "@/core/recording/location-access";
import type { Recording } from "@/core/recording/read-recordings";
import { useHasFailedWrite, useBlockingProblem, useRecordingClock } from "@/hooks/use-recording";
import { useUnits } from "@/hooks/use-settings";
import { getErrorCodeMessage } from "@/lib/error-messages";
import { formatInteger, formatShortLength } from "@/utils/format";
import { formatElapsedTime, formatSpeed } from "@/utils/recording-text";

import { FigureGrid } from "./figure-grid";
import { GpsStateLabel } from "./gps-state-label";
import { LocationProblemNotice, OpenSettingsButton } from "./location-problem-notice";
import { WatchStatusRow } from "./watch-status-row";

const NO_VALUE = "–";

interface ProblemNoticeProps {
  recordingId: string;
  problem: LocationProblem | null;
  needsSignalHint: boolean;
}

/** The most pressing reason why no points are being added, if there is one. */
function ProblemNotice({ recordingId, problem, needsSignalHint }: ProblemNoticeProps): ReactNode {
  const { t } = useLingui();
  const hasFailedWrite = useHasFailedWrite(recordingId);
  if (problem) {
    return (
      <LocationProblemNotice problem={problem}>
        <OpenSettingsButton variant="secondary" />
      </LocationProblemNotice>
    );
  }
  if (hasFailedWrite) {
    const title = t`Check your phone’s free space`;
    return <Notice isError title={title} message={getErrorCodeMessage("recording_write_failed")} />;
  }
  if (!needsSignalHint) return null;
  return (
    <Notice
      icon={IconWindow}
      title={t`No GPS fix for over 10 minutes`}
      message={t`Hold your phone near a window for a minute or two. The recording continues, and gaps are joined up.`}
    />
  );
}

interface RecordingProgressProps {
  flight: Flight;
  recording: Recording;
}

export function RecordingProgress({ flight, recording }: RecordingProgressProps): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const now = useRecordingClock();
  const problem = useBlockingProblem();
  const { state, currentFix, needsSignalHint } = getGpsStatus(recording, now);
  const elapsedTime = formatElapsedTime(recording, now);
  const accuracyM = recording.lastFix?.accuracyM ?? null;
  const altM = currentFix?.altM ?? null;
  const speedMps = currentFix?.speedMps ?? null;

  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="flex-row items-center gap-2">
            <View className="size-2.5 rounded-full bg-destructive" />
            <Text variant="overline" role="heading" className="text-destructive">
              {problem ? t`Interrupted` : t`Recording`}
            </Text>
          </View>
          {!problem && <GpsStateLabel state={state} />}
        </View>
        <Text
          role="timer"
          aria-label={t`Elapsed time: ${elapsedTime}`}
          variant="figure"
          className="text-[54px] leading-[64px] tracking-[-2px]"
          maxFontSizeMultiplier={1.1}
        >
          {elapsedTime}
        </Text>
        <CityPair flight={flight} />
      </View>
      <ProblemNotice
        recordingId={recording.id}
        problem={problem}
        needsSignalHint={needsSignalHint}
      />
      <FigureGrid
        figures={[
          { label: t`Points`, value: formatInteger(recording.pointCount) },
          {
            label: t`Last accuracy`,
            value: accuracyM === null ? NO_VALUE : `±${formatShortLength(accuracyM, units)}`,
          },
          { label: t`Altitude`, value: altM === null ? NO_VALUE : formatShortLength(altM, units) },
          { label: t`Speed`, value: speedMps === null ? NO_VALUE : formatSpeed(speedMps, units) },
        ]}
      />
      <WatchStatusRow flightId={flight.id} />
      <Text variant="footnote" className="px-1">
        {t`A window seat helps reception. You can switch on Airplane Mode and lock your phone, but don’t swipe Overwing away.`}
      </Text>
    </>
  );
}
