import { useMemo } from "react";

import { useProfile, useToday } from "@/features/session/useSession";
import { addCalendarDays } from "@/lib/dates";

import type { PersonDay } from "./personDay";
import { buildTimeline, type TimelineEntry } from "./timeline";
import { buildTrack, type Track } from "./track";

export function useDayHistory(
  day: PersonDay,
  nowMs: number,
): { track: Track; timeline: TimelineEntry[] } {
  const { pingRetentionDays } = useProfile().organisation;
  const pingsExpired = day.date < addCalendarDays(useToday(), -pingRetentionDays);

  return useMemo(() => {
    const track = buildTrack(day, nowMs);
    // Pings that the server has deleted are no evidence of a lost signal.
    const gaps = pingsExpired ? [] : track.gaps;
    return { track: { ...track, gaps }, timeline: buildTimeline(day, gaps, nowMs) };
  }, [day, nowMs, pingsExpired]);
}
