import { Mutex } from "async-mutex";
import { useEffect, useState } from "react";

import { logError } from "./errorLog";

/**
 * Runs `computeResult` whenever its identity changes, and returns the latest completed result. Runs
 * never overlap, and one that is superseded while it waits is skipped.
 */
export function useAsyncResult<Result>(computeResult: () => Promise<Result>): Result | undefined {
  const [mutex] = useState(() => new Mutex());
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    let superseded = false;
    mutex
      .runExclusive(async () => {
        if (!superseded) setResult(await computeResult());
      })
      .catch(logError);
    return () => {
      superseded = true;
    };
  }, [mutex, computeResult]);

  return result;
}
