import { useRef } from "react";

import type { AttendanceType } from "@/api/generated";
import { navigateBack } from "@/components/Header";
import { useNotice } from "@/components/Notice";
import { useConfirmation } from "@/components/useConfirmation";
import type { CurrentFix } from "@/features/location/useCurrentFix";
import { type AsyncAction, useAsyncAction } from "@/features/queries/useAsyncAction";
import { useTodayRoute } from "@/features/route/useTodayRoute";
import { useFormatter, useSession } from "@/features/session/useSession";
import { useTranslation } from "@/locales/useTranslation";

import { saveAttendanceEvent } from "./attendanceRecords";

export interface AttendanceDraft {
  type: AttendanceType;
  currentFix: CurrentFix;
  selfieUrl: string | null;
}

interface AttendanceSave {
  saving: AsyncAction<void>;
  /** A worker who cannot get a position may still clock out, or their hours would keep running. */
  withoutPosition: boolean;
}

function useClockOutConfirmation(withoutPosition: boolean): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const pendingStops = useTodayRoute().stops.filter((stop) => stop.status === "pending");
  const sentences = [
    pendingStops.length > 0 &&
      t("attendance.confirmation.pendingStops", { count: pendingStops.length }),
    withoutPosition && t("attendance.confirmation.withoutPosition"),
    t("attendance.confirmation.message"),
  ];
  return () =>
    requestConfirmation({
      title: t("attendance.confirmation.title"),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("attendance.clock_out.action"),
    });
}

/** Confirms a clock-out, saves the event once and closes the screen. */
export function useAttendanceSave({
  type,
  currentFix,
  selfieUrl,
}: AttendanceDraft): AttendanceSave {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const session = useSession();
  const showNotice = useNotice();
  const withoutPosition =
    type === "clock_out" && (currentFix.status === "blocked" || currentFix.retryFailed);
  const confirmClockOut = useClockOutConfirmation(withoutPosition);
  // The button can still be pressed while the screen slides away.
  const isClosing = useRef(false);

  const saving = useAsyncAction(async () => {
    if (isClosing.current) return;
    if (type === "clock_out" && !(await confirmClockOut())) return;
    const fix = withoutPosition ? null : currentFix.getFixForSave();
    if (!fix && !withoutPosition) {
      return showNotice("error", t("common.saveFailed"), t("attendance.staleFix"));
    }

    const savedAt = await saveAttendanceEvent(session, { type, fix, selfieUrl });
    if (savedAt)
      showNotice("success", t(`attendance.${type}.saved`, { time: formatTime(savedAt) }));
    else showNotice("error", t(`attendance.${type}.refused`));
    isClosing.current = true;
    navigateBack();
  });

  return { saving, withoutPosition };
}
