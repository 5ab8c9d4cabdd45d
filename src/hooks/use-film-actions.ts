import { useLingui } from "@lingui/react/macro";

import { getErrorCode } from "@/core/app-error";
import { deleteFilm, type ReadyFilm } from "@/core/films/film";
import { saveFilmToLibrary } from "@/core/films/share-film";
import { getErrorMessage } from "@/lib/error-messages";
import { showSuccessToast } from "@/lib/toast";

import { useAction } from "./use-action";
import { useConfirmation } from "./use-confirmation";
import { useServices } from "./use-services";

/** Without permission it offers the system settings, and names Share as the other way. */
export function useSaveFilm(film: ReadyFilm): { run: () => void; isPending: boolean } {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();

  async function offerSettings(error: unknown): Promise<void> {
    if (getErrorCode(error) !== "photo_library_denied") throw error;
    const reason = getErrorMessage(error);
    const opensSettings = await confirm({
      title: t`Can’t save to Photos`,
      message: t`${reason} Allow it in Settings, or use Share instead.`,
      confirmLabel: t`Open Settings`,
      cancelLabel: t`Not now`,
    });
    if (opensSettings) await services.openSystemSettings();
  }

  return useAction(() =>
    saveFilmToLibrary(services, film).then(
      () => showSuccessToast(t`Saved to Photos`),
      offerSettings,
    ),
  );
}

/** Asks first. */
export function useDeleteFilm(filmId: string, onDeleted: () => void): () => void {
  const { t } = useLingui();
  const services = useServices();
  const confirm = useConfirmation();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t`Delete this film?`,
      message: t`Copies that you saved or shared stay where they are.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteFilm(services, filmId);
    onDeleted();
  }).run;
}
