/** Waits for `operation`, but for no longer than `timeoutMs`. The operation is not cancelled. */
export async function waitWithTimeout(
  operation: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}
