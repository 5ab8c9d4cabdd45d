import { useLingui } from "@lingui/react/macro";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconPlane from "@tabler/icons-react-native/IconPlane";
import IconPlayerRecordFilled from "@tabler/icons-react-native/IconPlayerRecordFilled";
import IconShieldLock from "@tabler/icons-react-native/IconShieldLock";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import type { LocationAccess } from "@/core/recording/location-access";

import { LocationProblemNotice, OpenSettingsButton } from "./location-problem-notice";
import { RecordingHeading } from "./recording-heading";

function RecordingFacts(): ReactNode {
  const { t } = useLingui();
  return (
    <RowGroup>
      <Row
        icon={IconPlane}
        label={t`Works in Airplane Mode`}
        detail={t`A window seat helps reception.`}
      />
      <Row
        icon={IconLock}
        label={t`Keeps going in your pocket`}
        detail={t`It stops by itself after landing.`}
      />
      <Row
        icon={IconShieldLock}
        label={t`Stays on this phone`}
        detail={t`Your location is never uploaded.`}
      />
    </RowGroup>
  );
}

/** Explains recording and the location access that it needs, or what is wrong with that access. */
export function RecordingIntro({ access }: { access: LocationAccess | undefined }): ReactNode {
  const { t } = useLingui();
  const hasProblem = access !== undefined && access !== "askable" && access !== "granted";
  return (
    <>
      <RecordingHeading
        title={t`Record your path`}
        message={
          access === "askable"
            ? t`Your phone will ask twice: for your precise location, then to keep using it while it’s locked.`
            : undefined
        }
      />
      {hasProblem ? <LocationProblemNotice problem={access} /> : <RecordingFacts />}
    </>
  );
}

interface StartButtonProps {
  access: LocationAccess | undefined;
  isStarting: boolean;
  onStart: () => void;
}

export function StartButton({ access, isStarting, onStart }: StartButtonProps): ReactNode {
  const { t } = useLingui();
  if (access === "askable") {
    return <Button label={t`Continue`} isLoading={isStarting} onPress={onStart} />;
  }
  if (access && access !== "granted") return <OpenSettingsButton />;
  return (
    <Button
      label={t`Start recording`}
      icon={IconPlayerRecordFilled}
      isLoading={isStarting || !access}
      onPress={onStart}
    />
  );
}
