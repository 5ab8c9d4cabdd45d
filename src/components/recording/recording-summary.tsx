import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Flight } from "@/core/flights/flight";
import type { Recording } from "@/core/recording/read-recordings";
import { useUnits } from "@/hooks/use-settings";
import { formatRecordingDuration, formatTrackLength } from "@/utils/recording-text";

import { FigureGrid } from "./figure-grid";
import { ShortTrackNotice } from "./short-track-notice";

const STOP_MESSAGES = {
  user: msg`Your path is stored on this phone.`,
  landing: msg`You’ve landed, so the recording stopped by itself.`,
  timeLimit: msg`The recording stopped by itself after 24 hours.`,
} as const;

interface RecordingSummaryProps {
  flight: Flight;
  recording: Recording;
}

export function RecordingSummary({ flight, recording }: RecordingSummaryProps): ReactNode {
  const { t } = useLingui();
  const units = useUnits();
  const hasTrack = recording.state === "stopped";
  return (
    <>
      <View className="gap-1">
        <Text variant="display" role="heading" className="text-[30px] leading-[36px]">
          {hasTrack ? t`Recording saved` : t`No path recorded`}
        </Text>
        <Text className="text-muted">
          {hasTrack
            ? t(STOP_MESSAGES[recording.stopReason ?? "user"])
            : t`Your phone didn’t get a GPS signal for long enough. Next time, hold it near a window until the points start counting.`}
        </Text>
      </View>
      {hasTrack && (
        <FigureGrid
          figures={[
            { label: t`Distance recorded`, value: formatTrackLength(recording.lengthKm, units) },
            { label: t`Time recorded`, value: formatRecordingDuration(recording) },
          ]}
        />
      )}
      <ShortTrackNotice flight={flight} />
    </>
  );
}

export function SummaryButtons({ flightId }: { flightId: string }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Button
        label={t`Make Film`}
        icon={IconMovie}
        onPress={() => router.replace(`/films/new?flightIds=${flightId}`)}
      />
      <Button
        label={t`Done`}
        variant="plain"
        onPress={() => router.dismissTo(`/flights/${flightId}`)}
      />
    </>
  );
}
