import { useLingui } from "@lingui/react/macro";
import IconLocation from "@tabler/icons-react-native/IconLocation";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import type { Flight } from "@/core/flights/flight";
import { groupRecordings } from "@/core/recording/recorded-track";
import { useActiveRecording, useRecordings } from "@/hooks/use-recording";
import { useStartRecording } from "@/hooks/use-recording-actions";
import { formatPointCount } from "@/utils/recording-text";

import { RecordingRow } from "./recording-row";
import { ShortTrackNotice } from "./short-track-notice";

function StartRow({ flightId }: { flightId: string }): ReactNode {
  const { t } = useLingui();
  const activeRecording = useActiveRecording();
  const openScreen = (): void => router.navigate(`/flights/${flightId}/record`);
  const start = useStartRecording(flightId, { showsPrompts: false, onFinished: openScreen });
  const isRecorded = activeRecording?.flightId === flightId;
  return (
    <Row
      icon={IconLocation}
      label={isRecorded ? t`Recording now` : t`Start GPS recording`}
      detail={isRecorded ? formatPointCount(activeRecording.pointCount) : undefined}
      isLink
      isLoading={start.isPending}
      onPress={activeRecording ? openScreen : start.run}
    />
  );
}

export function RecordingsSection({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const recordings = useRecordings(flight.id).filter(
    ({ device, state }) => device === "watch" || state !== "recording",
  );
  const tracks = groupRecordings(recordings).map(({ recording }) => recording);
  const hasSeveralTracks = tracks.filter(({ lengthKm }) => lengthKm > 0).length > 1;

  return (
    <Section
      title={t`GPS recordings`}
      footer={hasSeveralTracks ? t`The flight uses its longest recording.` : undefined}
    >
      <RowGroup>
        {recordings.map((recording) => (
          <RecordingRow
            key={recording.id}
            recording={recording}
            timeZone={flight.departureAirport.tz}
            isMerged={!tracks.includes(recording)}
          />
        ))}
        <StartRow flightId={flight.id} />
      </RowGroup>
      <ShortTrackNotice flight={flight} />
    </Section>
  );
}
