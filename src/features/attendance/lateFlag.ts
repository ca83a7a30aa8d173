import type { Organisation } from "@/api/generated";
import { getEpochMsAt, getLocalDate, type Instant, MINUTE_MS, toEpochMs } from "@/lib/dates";

type LateSettings = Pick<Organisation, "timezone" | "workdayStart" | "lateToleranceMin">;

/** `contracts/late-flag.json` keeps the server's flag equal. */
export function isLateClockIn(
  clockInAt: Instant,
  { timezone, workdayStart, lateToleranceMin }: LateSettings,
): boolean {
  const workdayStartMs = getEpochMsAt(getLocalDate(clockInAt, timezone), workdayStart, timezone);
  return toEpochMs(clockInAt) > workdayStartMs + lateToleranceMin * MINUTE_MS;
}
