import type { LucideIcon } from "lucide-react-native";
import Ban from "lucide-react-native/icons/ban";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Store from "lucide-react-native/icons/store";
import WifiOff from "lucide-react-native/icons/wifi-off";

import type { AttendanceCorrection, AttendanceEvent, Breach, Visit } from "@/api/generated";
import { computeBreachDurationMs } from "@/features/alerts/breachDuration";
import type { TimelineEntry } from "@/features/personDay/timeline";
import type { FlaggedRecord } from "@/features/reports/recordFlags";
import { getVisitProgress, VISIT_TONES } from "@/features/visitDetail/visitProgress";
import type { CalendarDate } from "@/lib/dates";
import type { Formatter } from "@/locales/formatter";
import type { Translate } from "@/locales/translator";
import type { Tone } from "@/theme/colors";

interface Context extends Formatter {
  t: Translate;
  today: CalendarDate;
  nowMs: number;
}

interface EntryDescription {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** The parts of the subtitle. Those that are not strings are omitted. */
  details: (string | false | null)[];
  reason?: string | null;
  flags?: FlaggedRecord;
}

function describeAttendance(
  event: AttendanceEvent,
  corrected: boolean,
  { t }: Context,
): EntryDescription {
  const positionMissing = event.lat === null;
  return {
    icon: event.type === "clock_in" ? LogIn : LogOut,
    tone: "accent",
    title: t(`personDay.timeline.${event.type}`),
    details: [!positionMissing && event.inZone && t("personDay.timeline.insideZone")],
    // The subtitle states the normal case, so only a position outside the zone gets a badge.
    flags: { ...event, inZone: event.inZone ? null : event.inZone, positionMissing, corrected },
  };
}

function describeCorrection(
  { clockInAt, clockOutAt, authorName, reason }: AttendanceCorrection,
  { t, formatTime }: Context,
): EntryDescription {
  return {
    icon: PencilLine,
    tone: "accent",
    title: t("personDay.timeline.correctedBy", { name: authorName }),
    details: [
      clockInAt && t("personDay.timeline.clockInSet", { time: formatTime(clockInAt) }),
      clockOutAt && t("personDay.timeline.clockOutSet", { time: formatTime(clockOutAt) }),
    ],
    reason,
  };
}

function describeVisit(visit: Visit, context: Context): EntryDescription {
  const { t, today, nowMs, formatDistance, formatDuration } = context;
  const { status, durationMs } = getVisitProgress(visit, today, nowMs);
  const { captureCount, responseCount, photoCount } = visit;
  return {
    icon: Store,
    tone: VISIT_TONES[status],
    title: visit.storeName,
    details: [
      status !== "completed" && t(`visitDetail.status.${status}`),
      !visit.planned && t("visitDetail.unplanned"),
      durationMs !== null && formatDuration(durationMs),
      visit.far && t("personDay.timeline.distance", { distance: formatDistance(visit.distanceM) }),
      captureCount > 0 && t("personDay.timeline.forms", { count: captureCount }),
      responseCount > 0 && t("personDay.timeline.surveys", { count: responseCount }),
      photoCount > 0 && t("personDay.timeline.photos", { count: photoCount }),
    ],
    reason: visit.cancelReason,
    flags: visit,
  };
}

function describeBreach(breach: Breach, context: Context): EntryDescription {
  const { t, nowMs, formatDuration, formatTime } = context;
  const duration = formatDuration(computeBreachDurationMs(breach, nowMs));
  return {
    icon: MapPinOff,
    tone: "danger",
    title: t("personDay.timeline.leftZone", { zone: breach.zoneName }),
    details: [
      breach.endAt
        ? t("personDay.timeline.wasOutside", { duration, time: formatTime(breach.endAt) })
        : t("personDay.timeline.stillOutside", { duration }),
    ],
  };
}

export function describeEntry(entry: TimelineEntry, context: Context): EntryDescription {
  const { t, formatDuration } = context;
  switch (entry.kind) {
    case "attendance":
      return describeAttendance(entry.event, entry.corrected, context);
    case "correction":
      return describeCorrection(entry.correction, context);
    case "visit":
      return describeVisit(entry.visit, context);
    case "breach":
      return describeBreach(entry.breach, context);
    case "skip":
      return {
        icon: Ban,
        tone: "warning",
        title: entry.skip.storeName,
        details: [t("visitDetail.status.cancelled")],
        reason: entry.skip.reason,
      };
    case "gap":
      return {
        icon: WifiOff,
        tone: "neutral",
        title: t("team.status.noSignal"),
        details: [t("personDay.timeline.gap", { duration: formatDuration(entry.gap.durationMs) })],
      };
    case "autoClose":
      return {
        icon: ClockAlert,
        tone: "warning",
        title: t("personDay.timeline.noClockOut"),
        details: [t("personDay.timeline.autoClosed")],
        flags: { autoClosed: true },
      };
  }
}
