import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

export interface AsyncAction<Input> {
  /** Never rejects: a failure is reported through `error`. Ignored while a run is in progress. */
  run: (input: Input) => Promise<void>;
  pending: boolean;
  error: Error | null;
  clearError: () => void;
}

/** The state of something that the user starts and waits for, such as a save. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
): AsyncAction<Input> {
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (input: Input) => action(input),
  });
  // A ref, because a second tap can arrive before `isPending` is rendered.
  const isRunning = useRef(false);

  async function run(input: Input): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await Promise.allSettled([mutateAsync(input)]);
    isRunning.current = false;
  }

  return { run, pending: isPending, error, clearError: reset };
}
