import { useEffect, useState } from "react";

import { useDevice } from "@/device/Device";
import { logError } from "@/lib/errorLog";
import { readJsonValue, STORAGE_ROOT, writeJsonValue } from "@/storage/jsonValues";

import { usePushStatus } from "./usePushStatus";

const STORAGE_KEY = `${STORAGE_ROOT}/pushPromptAnswered`;

/** The explanation that precedes the system's prompt is due once per phone. */
export function usePushPrompt(): { due: boolean; dismissPrompt: () => void } {
  const { keyValueStorage } = useDevice();
  const { status } = usePushStatus();
  const [unanswered, setUnanswered] = useState(false);

  useEffect(() => {
    readJsonValue<boolean>(keyValueStorage, STORAGE_KEY)
      .then((answered) => setUnanswered(!answered))
      .catch(logError);
  }, [keyValueStorage]);

  function dismissPrompt(): void {
    setUnanswered(false);
    writeJsonValue(keyValueStorage, STORAGE_KEY, true).catch(logError);
  }

  return { due: unanswered && status === "undetermined", dismissPrompt };
}
