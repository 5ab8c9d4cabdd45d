import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { getComposerHref } from "@/components/films/composer-href";
import { Button } from "@/components/ui/button";
import type { Flight } from "@/core/flights/flight";
import type { Recording } from "@/core/recording/read-recordings";
import { useGoBack } from "@/hooks/use-go-back";
import { useUnits } from "@/hooks/use-settings";
import { formatRecordingDuration, formatTrackLength } from "@/utils/recording-text";

import { FigureGrid } from "./figure-grid";
import { RecordingHeading } from "./recording-heading";
import { ShortTrackNotice } from "./short-track-notice";

const STOP_MESSAGES = {
  user: msg`Your path is stored on this phone.`,
  landing: msg`It stopped by itself after you landed.`,
  timeLimit: msg`It stopped by itself after 24 hours.`,
} as const;

interface RecordingSummaryProps {
  flight: Flight;
  recording: Recording;
}

export function RecordingSummary({ flight, recording }: RecordingSummaryProps): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  if (recording.state === "failed") {
    return (
      <RecordingHeading
        title={t`No path recorded`}
        message={t`Your phone didn’t get a GPS signal for long enough. Next time, hold it near a window until the points start counting.`}
      />
    );
  }
  return (
    <>
      <RecordingHeading
        title={t`Recording saved`}
        message={t(STOP_MESSAGES[recording.stopReason ?? "user"])}
      />
      <FigureGrid
        figures={[
          { label: t`Distance recorded`, value: formatTrackLength(recording.lengthKm, units) },
          { label: t`Time recorded`, value: formatRecordingDuration(recording) },
        ]}
      />
      <ShortTrackNotice flight={flight} />
    </>
  );
}

interface SummaryButtonsProps {
  recording: Recording;
  onRetry: () => void;
}

export function SummaryButtons({ recording, onRetry }: SummaryButtonsProps): ReactNode {
  const { t } = useLingui();
  const goBack = useGoBack();
  const { flightId, state } = recording;
  return (
    <>
      {state === "failed" ? (
        <Button label={t`Record again`} onPress={onRetry} />
      ) : (
        <Button
          label={t`Make Film`}
          icon={IconMovie}
          onPress={() => router.replace(getComposerHref({ flightIds: [flightId] }))}
        />
      )}
      <Button label={t`Done`} variant="plain" onPress={goBack} />
    </>
  );
}
