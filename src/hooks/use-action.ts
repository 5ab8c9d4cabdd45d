import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

interface Action<Arguments extends unknown[]> {
  /** Ignored while an earlier run is pending, so a double tap acts once. */
  run: (...args: Arguments) => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

/** Wraps something that the user starts. A failure shows a toast, and local queries refresh. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => unknown,
  options: { showsOwnError?: boolean } = {},
): Action<Arguments> {
  const isRunning = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async (args: Arguments) => perform(...args),
    onSettled: () => {
      isRunning.current = false;
    },
    meta: options,
  });

  function run(...args: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(args);
  }

  return { run, isPending, error, reset };
}
