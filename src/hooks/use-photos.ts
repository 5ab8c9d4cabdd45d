import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";

import { addPhotos } from "@/core/photos/add-photos";
import { listPhotos, removePhoto, type Photo } from "@/core/photos/photo";

import { useAction } from "./use-action";
import { useConfirmation } from "./use-confirmation";
import { useLocalQuery } from "./use-local-query";
import { useServices } from "./use-services";

export interface PhotoAddition {
  run: () => void;
  isPending: boolean;
}

export function usePhotos(flightId: string): Photo[] {
  return useLocalQuery(["photos", flightId], ({ database }) => listPhotos(database, flightId));
}

/** Opens the picker, and says so if it had to skip a photo. */
export function useAddPhotos(flightId: string): PhotoAddition {
  const { t } = useLingui();
  const services = useServices();
  return useAction(async () => {
    const skippedCount = await addPhotos(services, flightId);
    if (skippedCount === 0) return;
    // Not awaited, so that the stored photos appear behind the dialog.
    void services.dialog.ask({
      title: plural(skippedCount, { one: "# photo was skipped", other: "# photos were skipped" }),
      message: t`Overwing can’t open a photo that is damaged or isn’t fully downloaded.`,
      actions: [{ label: t`OK`, value: null }],
    });
  });
}

/** Asks first. */
export function useRemovePhoto(onRemoved: () => void): (photoId: string) => void {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();
  return useAction(async (photoId: string) => {
    const isConfirmed = await confirm({
      title: t`Remove this photo?`,
      message: t`The original stays in your photo library, and finished films keep it.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removePhoto(services, photoId);
    onRemoved();
  }).run;
}
