import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";

import { deleteFlight, getDeletionCounts } from "@/core/flights/delete-flight";

import { useAction } from "./use-action";
import { useConfirmation } from "./use-confirmation";
import { useServices } from "./use-services";

/** Asks first, naming what else the deletion removes. */
export function useDeleteFlight(onDeleted?: () => void): (flightId: string) => void {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();

  return useAction(async (flightId: string) => {
    const { filmCount, recordingCount, photoCount } = getDeletionCounts(
      services.database,
      flightId,
    );
    const dependents = [
      filmCount > 0 && plural(filmCount, { one: "# film", other: "# films" }),
      recordingCount > 0 && plural(recordingCount, { one: "# recording", other: "# recordings" }),
      photoCount > 0 && plural(photoCount, { one: "# photo copy", other: "# photo copies" }),
    ]
      .filter(Boolean)
      .join(", ");
    const isConfirmed = await confirm({
      title: t`Delete this flight?`,
      message: dependents
        ? t`This also deletes ${dependents}. It can’t be undone.`
        : t`This can’t be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteFlight(services, flightId);
    onDeleted?.();
  }).run;
}
