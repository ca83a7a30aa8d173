/** Logs the failure of work that no screen waits for, and that a later trigger repeats. */
export function logError(error: unknown): void {
  console.error(error);
}
