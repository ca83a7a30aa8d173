import { useRef } from "react";
import { shallow } from "zustand/shallow";

import type { AttendanceCorrectionInput } from "@/api/generated";
import { useSession } from "@/features/session/useSession";

type CorrectionContent = Omit<AttendanceCorrectionInput, "id">;

/** Returns a function that saves a correction. A retry reuses the id, so it is stored only once. */
export function useCorrectionSave(): (content: CorrectionContent) => Promise<void> {
  const { api, device } = useSession();
  const lastAttempt = useRef<{ id: string; content: CorrectionContent }>(null);

  return async (content) => {
    if (!lastAttempt.current || !shallow(lastAttempt.current.content, content)) {
      lastAttempt.current = { id: device.system.createUuid(), content };
    }
    await api.createAttendanceCorrection({ body: { id: lastAttempt.current.id, ...content } });
  };
}
