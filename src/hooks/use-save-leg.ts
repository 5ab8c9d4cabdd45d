import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { fetchPath, type PathResult } from "@/core/lookup/fetch-legs";
import type { Leg } from "@/core/lookup/leg";
import { createFlightWithPath } from "@/core/lookup/save-path";

import { useAction } from "./use-action";
import { usePathQuestion } from "./use-path-question";
import { useSaveConfirmations } from "./use-save-confirmations";
import { useServices } from "./use-services";

interface SaveLeg {
  /** Undefined while it loads. */
  path: PathResult | undefined;
  save: () => void;
  isSaving: boolean;
}

export function useSaveLeg(leg: Leg, onSaved: (flightId: string) => void): SaveLeg {
  const services = useServices();
  const queryClient = useQueryClient();
  const confirmSave = useSaveConfirmations();
  const askAboutPath = usePathQuestion();
  // Save stays tappable while the sheet slides away.
  const isSaved = useRef(false);
  const pathQuery = queryOptions({
    queryKey: ["path", leg.lookupId],
    queryFn: () => fetchPath(services, leg.lookupId),
    gcTime: 0,
    meta: { isRemote: true },
  });

  const save = useAction(async () => {
    if (isSaved.current || !(await confirmSave(leg))) return;
    const path = await queryClient.ensureQueryData(pathQuery);
    const foundPath = path.status === "found" ? path : null;
    const savesPath = foundPath !== null && (await askAboutPath({ canSaveWithoutPath: true }));
    if (savesPath === null) return;
    const flightId = createFlightWithPath(services, leg, savesPath ? foundPath : null);
    isSaved.current = true;
    onSaved(flightId);
  });

  return { path: useQuery(pathQuery).data, save: save.run, isSaving: save.isPending };
}
