import { useLingui } from "@lingui/react/macro";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";

import { findFlights } from "@/core/films/film-flights";
import { renderFilm } from "@/core/films/render-film";
import { INITIAL_RENDER_PROGRESS, type RenderProgress } from "@/core/films/render-progress";
import type { FilmOptions } from "@/core/films/timeline/film-input";

import { useAction } from "./use-action";
import { useConfirmation } from "./use-confirmation";
import { useServices } from "./use-services";

export interface FilmRender {
  start: (options: FilmOptions) => void;
  cancel: () => void;
  /** Null unless a render is running. */
  progress: RenderProgress | null;
  error: Error | null;
  readyFilmId: string | null;
}

/** A render that belongs to the calling screen. Leaving the screen asks first, then cancels it. */
export function useFilmRender(flightIds: readonly string[]): FilmRender {
  const { t } = useLingui();
  const services = useServices();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState(INITIAL_RENDER_PROGRESS);
  const [readyFilmId, setReadyFilmId] = useState<string | null>(null);

  const { run, isPending, error } = useAction(
    async (options: FilmOptions) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      const request = { flightIds, options, controller, onProgress: setProgress };
      setReadyFilmId(await renderFilm(services, request));
    },
    { showsOwnError: true },
  );

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function confirmLeaving(): Promise<boolean> {
    // Deleting one of the flights has already ended the render, and closes this screen.
    if (findFlights(services.database, flightIds) === null) return true;
    return confirm({
      title: t`Stop making this film?`,
      confirmLabel: t`Stop`,
      cancelLabel: t`Keep rendering`,
      isDestructive: true,
    });
  }

  usePreventRemove(isPending, async ({ data }) => {
    if (await confirmLeaving()) navigation.dispatch(data.action);
  });

  return {
    start(options) {
      setProgress(INITIAL_RENDER_PROGRESS);
      run(options);
    },
    cancel: () => controllerRef.current?.abort(),
    progress: isPending ? progress : null,
    error,
    readyFilmId: isPending ? null : readyFilmId,
  };
}
