import { useLingui } from "@lingui/react/macro";
import IconPlayerStopFilled from "@tabler/icons-react-native/IconPlayerStopFilled";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import type { Flight } from "@/core/flights/flight";
import { useActiveRecording, useLocationAccess, useRecordings } from "@/hooks/use-recording";
import { useStartRecording, useStopRecording } from "@/hooks/use-recording-actions";

import { RecordingHeading } from "./recording-heading";
import { RecordingIntro, StartButton } from "./recording-intro";
import { RecordingLayout } from "./recording-layout";
import { RecordingProgress } from "./recording-progress";
import { RecordingSummary, SummaryButtons } from "./recording-summary";

/** Leads from the explanation through the running recording to its summary, under one globe. */
export function RecordingScreen({ flight }: { flight: Flight }): ReactNode {
  const { t } = useLingui();
  const [hasAsked, setHasAsked] = useState(false);
  const access = useLocationAccess(hasAsked);
  const start = useStartRecording(flight.id, {
    showsPrompts: true,
    onFinished: () => setHasAsked(true),
  });
  const stop = useStopRecording();

  const activeRecording = useActiveRecording();
  const [shownId, setShownId] = useState<string | null>(null);
  if (activeRecording?.flightId === flight.id && activeRecording.id !== shownId) {
    setShownId(activeRecording.id);
  }
  const recording = useRecordings(flight.id).find(({ id }) => id === shownId);

  if (recording?.state === "recording") {
    const stopButton = (
      <Button
        label={t`Stop`}
        variant="destructive"
        icon={IconPlayerStopFilled}
        className="min-h-15"
        isLoading={stop.isPending}
        onPress={stop.run}
      />
    );
    return (
      <RecordingLayout flight={flight} recording={recording} footer={stopButton}>
        <RecordingProgress flight={flight} recording={recording} />
      </RecordingLayout>
    );
  }

  if (recording) {
    return (
      <RecordingLayout
        flight={flight}
        footer={<SummaryButtons recording={recording} onRetry={() => setShownId(null)} />}
      >
        <RecordingSummary flight={flight} recording={recording} />
      </RecordingLayout>
    );
  }

  if (activeRecording && activeRecording.flightId !== flight.id) {
    const openButton = (
      <Button
        label={t`Open that recording`}
        onPress={() => router.replace(`/flights/${activeRecording.flightId}/record`)}
      />
    );
    return (
      <RecordingLayout flight={flight} footer={openButton}>
        <RecordingHeading
          title={t`Already recording`}
          message={t`Another flight is being recorded. Stop that recording to start this one.`}
        />
      </RecordingLayout>
    );
  }

  return (
    <RecordingLayout
      flight={flight}
      footer={<StartButton access={access} isStarting={start.isPending} onStart={start.run} />}
    >
      <RecordingIntro access={access} />
    </RecordingLayout>
  );
}
