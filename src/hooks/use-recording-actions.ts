import { useLingui } from "@lingui/react/macro";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { deleteRecording } from "@/core/recording/end-recording";
import { requestLocationAccess } from "@/core/recording/location-access";
import { startRecording, stopRecording } from "@/core/recording/phone-recording";
import type { Recording } from "@/core/recording/read-recordings";

import { useAction } from "./use-action";
import { useConfirmation } from "./use-confirmation";
import { useServices } from "./use-services";

type Action<Arguments extends unknown[]> = ReturnType<typeof useAction<Arguments>>;

interface StartOptions {
  /** Otherwise nothing starts unless access was granted earlier. */
  showsPrompts: boolean;
  /** Called whether or not access allowed the recording to start. */
  onFinished: () => void;
}

export function useStartRecording(
  flightId: string,
  { showsPrompts, onFinished }: StartOptions,
): Action<[]> {
  const services = useServices();
  return useAction(async () => {
    if (showsPrompts) await requestLocationAccess(services.locationProvider);
    const access = await startRecording(services, flightId);
    if (access === "granted") void notificationAsync(NotificationFeedbackType.Success);
    onFinished();
  });
}

/** Asks first, because a second recording would not continue the track of the first. */
export function useStopRecording(): Action<[]> {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Stop recording?`,
      message: t`Your path so far is saved. A stopped recording can’t be continued.`,
      confirmLabel: t`Stop`,
      cancelLabel: t`Keep recording`,
      isDestructive: true,
    });
    if (isConfirmed) await stopRecording(services);
  });
}

export function useDeleteRecording(): Action<[Recording]> {
  const { t } = useLingui();
  const { database } = useServices();
  const confirm = useConfirmation();
  return useAction(async (recording: Recording) => {
    const isConfirmed = await confirm({
      title: t`Delete this recording?`,
      message: t`The flight will use the best route it has left. This can’t be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (isConfirmed) deleteRecording(database, recording);
  });
}
